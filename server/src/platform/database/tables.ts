// Made from the migrations by `npm run db:types`.

import type * as contract from "@cake-market/contract";
import type { ColumnType } from "kysely";

export type ChangeStatus = "accepted" | "declined" | "expired" | "open" | "withdrawn";

export type ComplaintAuthor = "baker" | "customer" | "operator";

export type ComplaintCategory = "damaged" | "not_delivered" | "other" | "payment" | "quality" | "wrong_cake";

export type ComplaintStatus = "open" | "resolved" | "settled";

export type DeliveryChannel = "email" | "push";

export type DesignImageKind = "preview" | "reference";

export type Generated<T> = T extends ColumnType<infer S, infer I, infer U>
  ? ColumnType<S, I | undefined, U>
  : ColumnType<T, T | undefined, T>;

export type GenerationState = "done" | "failed" | "refused" | "running" | "timed_out";

export type Language = "en" | "hi";

export type LedgerAccount = "baker" | "bank" | "chargeback_losses" | "commission" | "gateway" | "gateway_fees" | "refunds_payable";

export type LedgerEntryKind = "capture" | "chargeback" | "commission" | "commission_reversal" | "gateway_fee" | "payout" | "refund" | "refund_settlement";

export type MessageType = "design" | "hidden" | "image" | "quote" | "quote_declined" | "quote_requested" | "request_rejected" | "text";

export type OrderActor = "baker" | "customer" | "delivery" | "operator" | "system";

export type OrderStatus = "baking" | "cancelled" | "confirmed" | "delivered" | "pending_payment" | "picked_up" | "ready";

export type PayoutStatus = "paid" | "released" | "reserved";

export type QuoteStatus = "accepted" | "closed" | "declined" | "expired" | "open" | "withdrawn";

export type RefundReason = "baker" | "cancellation" | "operator" | "overdue" | "unapplied_payment";

export type ReportReason = "abuse" | "explicit" | "impersonation" | "other" | "spam";

export type ReportStatus = "dismissed" | "hidden" | "open";

export type ReportSubjectType = "message" | "preview" | "profile" | "review" | "review_reply";

export type RequestStatus = "closed" | "none" | "pending" | "quoted" | "rejected";

export type Role = "baker" | "customer" | "delivery";

export interface BakerNameSuffixes {
  bakerId: string;
  gridCell: number;
  suffix: string;
}

export interface Bakers {
  address: string;
  /**
   * Bakery["basePrices"]
   */
  basePrices: Generated<contract.Bakery["basePrices"]>;
  bio: string;
  businessName: string;
  dietaryBits: number;
  fromPriceMinor: Generated<number | null>;
  fssaiNumber: string | null;
  idPrefix: Generated<number>;
  isPaused: Generated<boolean>;
  lat: number;
  localityName: string;
  location: Generated<string>;
  lon: number;
  pickupLat: number;
  pickupLon: number;
  priceRank: Generated<number>;
  radiusKm: number;
  ratingCount: Generated<number>;
  ratingRank: Generated<number>;
  ratingSum: Generated<number>;
  searchName: Generated<string>;
  userId: string;
}

export interface Blocks {
  bakerId: string;
  blockedId: Generated<string>;
  blockerId: string;
  createdAt: Date;
  customerId: string;
}

export interface Chargebacks {
  amountMinor: number;
  captureId: string;
  createdAt: Date;
  disputeRef: string;
  id: Generated<string>;
}

export interface ComplaintEntries {
  author: ComplaintAuthor;
  body: string;
  complaintId: string;
  createdAt: Date;
  id: string;
}

export interface ComplaintPhotos {
  entryId: string;
  imageId: string;
  position: number;
}

export interface Complaints {
  category: ComplaintCategory;
  closedAt: Date | null;
  createdAt: Date;
  id: string;
  number: Generated<number>;
  orderId: string;
  status: Generated<ComplaintStatus>;
}

export interface Conversations {
  awaitsBaker: Generated<boolean>;
  bakerId: string;
  contentRevision: Generated<number>;
  customerId: string;
  customerSearchName: string | null;
  designId: string | null;
  id: Generated<string>;
  isGeneral: boolean;
  lastMessageAt: Date;
  lastMessageNumber: Generated<number>;
  requestStatus: Generated<RequestStatus>;
}

export interface DayOverrides {
  bakerId: string;
  day: string;
  isClosed: boolean;
}

export interface DeletedImages {
  id: string;
}

export interface DeliveryFailures {
  orderId: string;
  /**
   * DeliveryFailureReason
   */
  reason: contract.DeliveryFailureReason;
  reportedAt: Date;
}

export interface DesignCopies {
  /**
   * Cake
   */
  cake: contract.Cake;
  createdAt: Date;
  designId: string;
  id: Generated<string>;
  previewImageId: string | null;
}

export interface DesignCopyPhotos {
  designCopyId: string;
  imageId: string;
  position: number;
}

export interface DesignImages {
  designId: string;
  imageId: string;
  kind: DesignImageKind;
  position: number;
}

export interface DesignRevisions {
  designId: string;
  revision: string;
  sequenceNumber: Generated<number>;
}

export interface Designs {
  /**
   * Cake
   */
  cake: contract.Cake;
  customerId: string;
  hidden: Generated<boolean>;
  id: string;
  revision: string;
  selectedPreview: number | null;
  updatedAt: Date;
}

export interface EmailCodes {
  codeHash: string;
  expiresAt: Date;
  userId: string;
}

export interface HandlingNotes {
  /**
   * HandlingNotes["instructions"]
   */
  instructions: contract.HandlingNotes["instructions"];
  note: string;
  orderId: string;
}

export interface Images {
  byteCount: number;
  collectAt: Date | null;
  createdAt: Date;
  id: string;
  isHidden: Generated<boolean>;
  ownerId: string;
}

export interface LedgerEntries {
  account: LedgerAccount;
  amountMinor: number;
  bakerId: string | null;
  createdAt: Date;
  id: Generated<number>;
  kind: LedgerEntryKind;
  orderId: string | null;
  sourceId: string;
}

export interface LinkCodes {
  bakerId: string;
  code: string;
  expiresAt: Date;
}

export interface Messages {
  body: Generated<string>;
  budgetMinor: number | null;
  conversationId: string;
  designCopyId: string | null;
  id: string;
  imageId: string | null;
  number: number;
  quoteId: string | null;
  readAt: Date | null;
  recipientId: string;
  requestedDeliveryAt: Date | null;
  /**
   * Place
   */
  requestedLocality: contract.Place | null | null;
  senderId: string;
  sentAt: Date;
  type: MessageType;
}

export interface Notifications {
  actorId: string | null;
  amountMinor: number | null;
  conversationId: string | null;
  createdAt: Date;
  id: Generated<string>;
  /**
   * NoticeKind
   */
  kind: contract.NoticeKind;
  orderId: string | null;
  pendingChannel: DeliveryChannel | null;
  readAt: Date | null;
  userId: string;
}

export interface NotificationSettings {
  messages: Generated<boolean>;
  orders: Generated<boolean>;
  quotes: Generated<boolean>;
  reminders: Generated<boolean>;
  userId: string;
}

export interface OperatorActions {
  amountMinor: number | null;
  command: string;
  createdAt: Date;
  id: Generated<number>;
  subjectId: string | null;
  systemUserName: string;
}

export interface OrderChanges {
  createdAt: Date;
  /**
   * ChangeField[]
   */
  fields: contract.ChangeField[];
  id: string;
  /**
   * ChangeValues
   */
  newValues: contract.ChangeValues;
  /**
   * ChangeValues
   */
  oldValues: contract.ChangeValues;
  orderId: string;
  proposerId: string;
  resolvedAt: Date | null;
  status: Generated<ChangeStatus>;
}

export interface OrderHistory {
  actor: OrderActor;
  actorId: string | null;
  createdAt: Date;
  orderId: string;
  status: OrderStatus;
}

export interface Orders {
  /**
   * Address
   */
  address: contract.Address | null | null;
  bakerFssaiNumber: string | null;
  bakerId: string;
  cakeMessage: string | null;
  cancelReason: string | null;
  changeResponderId: string | null;
  closedAt: Date | null;
  commissionMinor: number;
  conversationId: string;
  createdAt: Date;
  customerId: string;
  deliveredAt: Date | null;
  deliveryAt: Date;
  deliveryFeeMinor: number;
  deliveryPhotoId: string | null;
  designCopyId: string | null;
  designId: string | null;
  dueReminderSentAt: Date | null;
  id: Generated<string>;
  isCollection: Generated<boolean>;
  isPaid: Generated<boolean>;
  listStatus: Generated<OrderStatus>;
  number: Generated<string>;
  overdueAlertSentAt: Date | null;
  priceMinor: number;
  /**
   * Place
   */
  quotedLocality: contract.Place | null | null;
  quoteId: string;
  readyPhotoId: string | null;
  refunded: Generated<boolean>;
  riderId: string | null;
  sortKey: Generated<number>;
  status: Generated<OrderStatus>;
  totalMinor: Generated<number>;
}

export interface OutsideOrders {
  /**
   * Allergen[]
   */
  allergens: contract.Allergen[];
  bakerId: string;
  customerName: string;
  deliveryAt: Date;
  /**
   * DietaryFlag[]
   */
  dietary: contract.DietaryFlag[];
  flavor: string;
  id: string;
  imageId: string | null;
  message: string;
  notes: string;
  /**
   * Size
   */
  size: contract.Size | null | null;
  /**
   * VegMark
   */
  vegMark: contract.VegMark | null | null;
  weightKg: number | null;
}

export interface Parties {
  id: string | null;
  name: string | null;
}

export interface PaymentAttempts {
  createdAt: Date;
  id: Generated<string>;
  isOpen: Generated<boolean>;
  nextCheckAt: Date | null;
  orderId: string;
  providerRef: string | null;
  returnUrl: string;
  url: string | null;
}

export interface PaymentCaptures {
  amountMinor: number;
  attemptId: string;
  createdAt: Date;
  id: Generated<string>;
  isApplied: boolean;
  orderId: string;
  providerRef: string;
  refundableMinor: number;
}

export interface PayoutDestinations {
  bakerId: string;
  changedAt: Date;
  /**
   * PayoutDestination
   */
  destination: contract.PayoutDestination;
}

export interface PayoutOrders {
  orderId: string;
  payoutId: string;
}

export interface Payouts {
  amountMinor: number;
  bakerId: string;
  bankReference: string | null;
  /**
   * PayoutDestination
   */
  destination: contract.PayoutDestination | null | null;
  id: Generated<string>;
  number: Generated<number>;
  reservedAt: Date;
  status: Generated<PayoutStatus>;
}

export interface PortfolioItems {
  bakerId: string;
  caption: string;
  createdAt: Date;
  imageId: string;
}

export interface PreviewGenerations {
  businessDay: string;
  customerId: string;
  designId: string | null;
  id: Generated<number>;
  startedAt: Date;
  state: Generated<GenerationState>;
}

export interface PushTickets {
  createdAt: Date;
  notificationId: string;
  receiptId: string;
  token: string;
}

export interface PushTokens {
  sessionId: string;
  token: string;
}

export interface Quotes {
  conversationId: string;
  deliveryAt: Date;
  deliveryFeeMinor: number;
  description: Generated<string>;
  designCopyId: string | null;
  expiresAt: Date;
  /**
   * FoodSafety
   */
  foodSafety: contract.FoodSafety | null | null;
  id: string;
  isCollection: Generated<boolean>;
  /**
   * Place
   */
  locality: contract.Place | null | null;
  priceMinor: number;
  remindedAt: Date | null;
  sentAt: Date;
  status: Generated<QuoteStatus>;
  totalMinor: Generated<number>;
  weightKg: number | null;
}

export interface RateLimits {
  expire: number | null;
  key: string;
  points: Generated<number>;
}

export interface Refunds {
  amountMinor: number;
  attemptId: string | null;
  bankReference: string | null;
  captureId: string;
  chargedBackMinor: Generated<number>;
  completedAt: Date | null;
  createdAt: Date;
  dueMinor: Generated<number>;
  failureCount: Generated<number>;
  id: Generated<string>;
  nextCheckAt: Date;
  orderId: string;
  providerRef: string | null;
  reason: RefundReason;
  unresolvedCallCount: Generated<number>;
}

export interface ReportImages {
  imageId: string;
  reportId: string;
}

export interface Reports {
  authorId: string;
  contentText: string;
  conversationId: string | null;
  createdAt: Date;
  id: Generated<string>;
  note: string;
  number: Generated<number>;
  reason: ReportReason;
  reporterId: string;
  status: Generated<ReportStatus>;
  subjectId: string;
  subjectType: ReportSubjectType;
}

export interface RetiredShopSlugs {
  slugHash: Buffer;
}

export interface Reviews {
  bakerId: string;
  createdAt: Date;
  customerId: string;
  id: Generated<string>;
  imageId: string | null;
  isHidden: Generated<boolean>;
  orderId: string;
  rating: number;
  reply: string | null;
  text: string;
}

export interface RiderLinks {
  away: Generated<boolean>;
  bakerId: string;
  createdAt: Date;
  riderId: string;
}

export interface SavedReplies {
  bakerId: string;
  body: string;
  createdAt: Date;
  id: string;
}

export interface ScheduleSettings {
  bakerId: string;
  dailyCapacity: number | null;
  daysOff: Generated<number[]>;
  noticeDays: Generated<number>;
}

export interface Sessions {
  id: Generated<string>;
  lastUsedAt: Date;
  tokenHash: Buffer;
  userId: string;
}

export interface ShopLinks {
  bakerId: string;
  isShared: Generated<boolean>;
  slug: string;
}

export interface Users {
  createdAt: Date;
  deletionRequestedAt: Date | null;
  email: string | null;
  emailConfirmedAt: Date | null;
  erasedAt: Date | null;
  id: Generated<string>;
  language: Generated<Language>;
  name: string | null;
  passwordHash: string | null;
  phone: string | null;
  role: Role;
  suspendedAt: Date | null;
  takesNewBusiness: Generated<boolean>;
}

export interface DB {
  bakerNameSuffixes: BakerNameSuffixes;
  bakers: Bakers;
  blocks: Blocks;
  chargebacks: Chargebacks;
  complaintEntries: ComplaintEntries;
  complaintPhotos: ComplaintPhotos;
  complaints: Complaints;
  conversations: Conversations;
  dayOverrides: DayOverrides;
  deletedImages: DeletedImages;
  deliveryFailures: DeliveryFailures;
  designCopies: DesignCopies;
  designCopyPhotos: DesignCopyPhotos;
  designImages: DesignImages;
  designRevisions: DesignRevisions;
  designs: Designs;
  emailCodes: EmailCodes;
  handlingNotes: HandlingNotes;
  images: Images;
  ledgerEntries: LedgerEntries;
  linkCodes: LinkCodes;
  messages: Messages;
  notifications: Notifications;
  notificationSettings: NotificationSettings;
  operatorActions: OperatorActions;
  orderChanges: OrderChanges;
  orderHistory: OrderHistory;
  orders: Orders;
  outsideOrders: OutsideOrders;
  parties: Parties;
  paymentAttempts: PaymentAttempts;
  paymentCaptures: PaymentCaptures;
  payoutDestinations: PayoutDestinations;
  payoutOrders: PayoutOrders;
  payouts: Payouts;
  portfolioItems: PortfolioItems;
  previewGenerations: PreviewGenerations;
  pushTickets: PushTickets;
  pushTokens: PushTokens;
  quotes: Quotes;
  rateLimits: RateLimits;
  refunds: Refunds;
  reportImages: ReportImages;
  reports: Reports;
  retiredShopSlugs: RetiredShopSlugs;
  reviews: Reviews;
  riderLinks: RiderLinks;
  savedReplies: SavedReplies;
  scheduleSettings: ScheduleSettings;
  sessions: Sessions;
  shopLinks: ShopLinks;
  users: Users;
}
