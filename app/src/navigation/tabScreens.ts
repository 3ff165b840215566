import { defineWords } from '@cake-market/contract';
import Bike from 'lucide-react-native/icons/bike';
import Cake from 'lucide-react-native/icons/cake';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import type { ComponentType } from 'react';
import { AccountScreen } from '../features/accounts/AccountScreen';
import { ProfileScreen } from '../features/bakers/bakery/ProfileScreen';
import { BakersScreen } from '../features/bakers/search/BakersScreen';
import { InboxScreen } from '../features/chat/InboxScreen';
import { DesignsScreen } from '../features/designs/DesignsScreen';
import { BoardScreen } from '../features/orders/BoardScreen';
import { OrdersScreen } from '../features/orders/OrdersScreen';
import { HistoryScreen, JobsScreen } from '../features/staff/JobListScreens';
import type { TabName } from '../platform/routes';
import type { Glyph } from '../ui/Icon';

interface TabScreen {
  component: ComponentType;
  icon: Glyph;
  showsUnreadCount?: boolean;
}

export const tabScreens: Record<TabName, TabScreen> = {
  Design: { component: DesignsScreen, icon: Cake },
  Bakers: { component: BakersScreen, icon: Store },
  Chats: { component: InboxScreen, icon: MessageCircle, showsUnreadCount: true },
  Orders: { component: OrdersScreen, icon: ShoppingBag },
  Inbox: { component: InboxScreen, icon: Inbox, showsUnreadCount: true },
  Board: { component: BoardScreen, icon: ClipboardList },
  Profile: { component: ProfileScreen, icon: Store },
  Jobs: { component: JobsScreen, icon: Bike },
  History: { component: HistoryScreen, icon: PackageCheck },
  Account: { component: AccountScreen, icon: CircleUser },
};

export const getTabLabel = defineWords<TabName | 'withUnread'>('tabs', {
  Design: 'Design',
  Bakers: 'Bakers',
  Chats: 'Chats',
  Orders: 'Orders',
  Inbox: 'Inbox',
  Board: 'Orders',
  Profile: 'Profile',
  Jobs: 'Jobs',
  History: 'History',
  Account: 'Account',
  withUnread: '{{label}}, {{count}} unread',
});
