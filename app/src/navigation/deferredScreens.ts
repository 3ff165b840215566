// Every screen that `entryScreens.ts` omits. They form one chunk, because Expo moves the modules
// that two chunks share into the first download.
export { AboutScreen } from '../features/about/AboutScreen';
export { EnterCodeScreen, RequestCodeScreen } from '../features/accounts/CodeScreens';
export { EditDetailsScreen, SetUpDetailsScreen } from '../features/accounts/DetailsScreens';
export { ChangeEmailScreen, ConfirmEmailScreen } from '../features/accounts/EmailScreens';
export { PasswordScreen } from '../features/accounts/PasswordScreen';
export { BasePricesScreen } from '../features/bakers/bakery/BasePricesScreen';
export { EditBakeryScreen, SetUpBakeryScreen } from '../features/bakers/bakery/DetailsScreens';
export { PortfolioScreen } from '../features/bakers/portfolio/PortfolioScreen';
export { ChatScreen } from '../features/chat/ChatScreen';
export { SavedRepliesScreen } from '../features/chat/savedReplies/SavedRepliesScreen';
export { SavedReplyScreen } from '../features/chat/savedReplies/SavedReplyScreen';
export { ShareDesignScreen } from '../features/chat/ShareDesignScreen';
export { BuilderScreen } from '../features/designs/builder/BuilderScreen';
export { EarningsScreen } from '../features/earnings/EarningsScreen';
export { PayoutDestinationScreen } from '../features/earnings/PayoutDestinationScreen';
export { NotificationSettingsScreen } from '../features/notifications/NotificationSettingsScreen';
export { NotificationsScreen } from '../features/notifications/NotificationsScreen';
export { OrderChangeScreen } from '../features/orders/changes/OrderChangeScreen';
export { OrderScreen } from '../features/orders/OrderScreen';
export { AddressScreen as CheckoutAddressScreen } from '../features/payments/AddressScreen';
export { CheckoutScreen } from '../features/payments/CheckoutScreen';
export { ReceiptScreen } from '../features/payments/ReceiptScreen';
export { PrivacyScreen } from '../features/privacy/PrivacyScreen';
export { AskBakersScreen } from '../features/quotes/comparison/AskBakersScreen';
export { CompareQuotesScreen } from '../features/quotes/comparison/CompareQuotesScreen';
export { SendQuoteScreen } from '../features/quotes/SendQuoteScreen';
export { ReviewsScreen } from '../features/reviews/ReviewsScreen';
export { AvailabilityScreen } from '../features/schedule/AvailabilityScreen';
export { CalendarScreen } from '../features/schedule/CalendarScreen';
export { ClosedDatesScreen } from '../features/schedule/ClosedDatesScreen';
export { DayScreen as ScheduleDayScreen } from '../features/schedule/DayScreen';
export {
  EditOutsideOrderScreen,
  NewOutsideOrderScreen,
} from '../features/schedule/OutsideOrderScreens';
export { ShopLinkScreen } from '../features/shop/ShopLinkScreen';
export { JobScreen } from '../features/staff/JobScreen';
export { MyBakersScreen } from '../features/staff/MyBakersScreen';
export { RidersScreen } from '../features/staff/RidersScreen';
export { BlockedUsersScreen } from '../features/support/BlockedUsersScreen';
export { ComplaintsScreen } from '../features/support/ComplaintsScreen';
export { NewComplaintScreen } from '../features/support/NewComplaintScreen';
export { ReportScreen } from '../features/support/ReportScreen';
export { Tabs as HomeScreen } from './Tabs';
