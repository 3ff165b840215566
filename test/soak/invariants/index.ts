import { checkCapacity } from './capacity';
import { checkClientCaches } from './clientCaches';
import { checkMessages } from './messages';
import { checkMoney } from './money';
import { checkOrderHistories } from './orderHistory';
import { checkRatings } from './ratings';
import { checkServerErrors } from './serverErrors';

/** Each check returns its violations. */
export const invariants = {
  'Every paisa is accounted for': checkMoney,
  'No order has an illegal history': checkOrderHistories,
  'No day is overbooked': checkCapacity,
  'Each acknowledged message exists once, in order': checkMessages,
  'Every client’s cache matches the database': checkClientCaches,
  'Ratings match reviews': checkRatings,
  'Servers log no error other than the injected ones': checkServerErrors,
};
