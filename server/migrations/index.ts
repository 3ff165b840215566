import accounts from './001-accounts';
import media from './002-media';
import bakers from './003-bakers';
import designs from './004-designs';
import chat from './005-chat';
import quotes from './006-quotes';
import schedule from './007-schedule';
import orders from './008-orders';
import payments from './009-payments';
import reviews from './010-reviews';
import notifications from './011-notifications';
import staff from './012-staff';
import earnings from './013-earnings';
import support from './014-support';
import shopLinks from './015-shop-links';

/** Run in order of name. A column's comment names its type in the contract. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-media': media,
  '003-bakers': bakers,
  '004-designs': designs,
  '005-chat': chat,
  '006-quotes': quotes,
  '007-schedule': schedule,
  '008-orders': orders,
  '009-payments': payments,
  '010-reviews': reviews,
  '011-notifications': notifications,
  '012-staff': staff,
  '013-earnings': earnings,
  '014-support': support,
  '015-shop-links': shopLinks,
};
