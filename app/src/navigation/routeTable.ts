import { roles, type Role } from '@cake-market/contract';
import { aboutRoutes } from '../features/about/routes';
import { accountRoutes } from '../features/accounts/routes';
import { bakerRoutes } from '../features/bakers/routes';
import { chatRoutes } from '../features/chat/routes';
import { designRoutes } from '../features/designs/routes';
import { earningsRoutes } from '../features/earnings/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { orderRoutes } from '../features/orders/routes';
import { paymentRoutes } from '../features/payments/routes';
import { privacyRoutes } from '../features/privacy/routes';
import { quoteRoutes } from '../features/quotes/routes';
import { reviewRoutes } from '../features/reviews/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { shopRoutes } from '../features/shop/routes';
import { staffRoutes } from '../features/staff/routes';
import { supportRoutes } from '../features/support/routes';
import type { Audience, RouteEntry, Routes, RouteTable } from '../platform/routes';

/** An audience without tabs starts on the first of its routes, so `accountRoutes` comes first. */
export const routeTable: RouteTable = {
  ...accountRoutes,
  ...aboutRoutes,
  ...bakerRoutes,
  ...chatRoutes,
  ...designRoutes,
  ...earningsRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...privacyRoutes,
  ...quoteRoutes,
  ...reviewRoutes,
  ...scheduleRoutes,
  ...shopRoutes,
  ...staffRoutes,
  ...supportRoutes,
};

export function getRoutes(audience: Audience): (RouteEntry & { name: keyof Routes })[] {
  return Object.entries(routeTable)
    .filter(([, route]) => route.audience.includes(audience))
    .map(([name, route]) => ({ name: name as keyof Routes, ...route }));
}

export function hasTabs(audience: Audience): audience is Role {
  return roles.some((role) => role === audience);
}
