import { accountEndpoints, accountProblems } from './accounts';
import { bakerEndpoints, bakerProblems } from './bakers';
import { cakeProblems } from './cake';
import { chatEndpoints, chatNotices, chatProblems } from './chat';
import { fieldProblems } from './core/fields';
import { moneyProblems } from './core/money';
import { generalProblems } from './core/refusal';
import { timeProblems } from './core/time';
import { designEndpoints, designProblems } from './designs';
import { earningsEndpoints, earningsNotices, earningsProblems } from './earnings';
import { foodSafetyProblems } from './foodSafety';
import { mediaEndpoints, mediaProblems } from './media';
import { notificationEndpoints } from './notifications';
import { orderChangeEndpoints, orderChangeNotices, orderChangeProblems } from './orderChanges';
import { orderEndpoints, orderNotices, orderProblems } from './orders';
import { paymentEndpoints, paymentNotices, paymentProblems } from './payments';
import { placeEndpoints } from './places';
import { privacyEndpoints, privacyProblems } from './privacy';
import { quoteEndpoints, quoteNotices, quoteProblems } from './quotes';
import { reviewEndpoints, reviewNotices, reviewProblems } from './reviews';
import { savedReplyEndpoints, savedReplyProblems } from './savedReplies';
import { dayOrderEndpoints, scheduleEndpoints, scheduleProblems } from './schedule';
import { shopLinkEndpoints } from './shopLinks';
import { siteEndpoints } from './site';
import { staffEndpoints, staffNotices, staffProblems } from './staff';
import { supportEndpoints, supportNotices, supportProblems } from './support';

export const endpoints = {
  ...siteEndpoints,
  ...accountEndpoints,
  ...mediaEndpoints,
  ...placeEndpoints,
  ...notificationEndpoints,
  ...designEndpoints,
  ...bakerEndpoints,
  ...shopLinkEndpoints,
  ...chatEndpoints,
  ...savedReplyEndpoints,
  ...quoteEndpoints,
  ...orderEndpoints,
  ...orderChangeEndpoints,
  ...scheduleEndpoints,
  ...dayOrderEndpoints,
  ...paymentEndpoints,
  ...staffEndpoints,
  ...reviewEndpoints,
  ...supportEndpoints,
  ...earningsEndpoints,
  ...privacyEndpoints,
};

export const problems = {
  ...generalProblems,
  ...fieldProblems,
  ...moneyProblems,
  ...timeProblems,
  ...accountProblems,
  ...mediaProblems,
  ...cakeProblems,
  ...designProblems,
  ...bakerProblems,
  ...chatProblems,
  ...savedReplyProblems,
  ...foodSafetyProblems,
  ...quoteProblems,
  ...orderProblems,
  ...orderChangeProblems,
  ...scheduleProblems,
  ...paymentProblems,
  ...staffProblems,
  ...reviewProblems,
  ...supportProblems,
  ...earningsProblems,
  ...privacyProblems,
};
export type ProblemCode = keyof typeof problems;

export const notices = {
  ...chatNotices,
  ...quoteNotices,
  ...orderNotices,
  ...orderChangeNotices,
  ...paymentNotices,
  ...staffNotices,
  ...reviewNotices,
  ...supportNotices,
  ...earningsNotices,
};
export type NoticeKind = keyof typeof notices;
