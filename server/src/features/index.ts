import type { Feature } from '../platform/feature';
import { accounts } from './accounts/routes';
import { bakers } from './bakers/routes';
import { shopLinks } from './bakers/shop/routes';
import { chat } from './chat/routes';
import { designs } from './designs/routes';
import { earnings } from './earnings/routes';
import { media } from './media/routes';
import { notifications } from './notifications/routes';
import { orders } from './orders/routes';
import { payments } from './payments/routes';
import { places } from './places/routes';
import { privacy } from './privacy/routes';
import { quotes } from './quotes/routes';
import { reviews } from './reviews/routes';
import { schedule } from './schedule/routes';
import { site } from './site/routes';
import { staff } from './staff/routes';
import { support } from './support/routes';

/**
 * `server.sweep` runs the sweeps in this order, so media deletes the images that the others
 * release. In production each sweep has its own timer, and none may rely on the order.
 */
export const features: Feature[] = [
  site,
  accounts,
  places,
  notifications,
  bakers,
  shopLinks,
  schedule,
  designs,
  chat,
  quotes,
  payments,
  orders,
  staff,
  reviews,
  support,
  earnings,
  privacy,
  media,
];
