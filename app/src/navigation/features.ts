import { roles, type Role } from '@cake-market/contract';
import { about } from '../features/about/screens';
import { accounts } from '../features/accounts/screens';
import { bakers } from '../features/bakers/screens';
import { chat } from '../features/chat/screens';
import { designs } from '../features/designs/screens';
import { earnings } from '../features/earnings/screens';
import { notifications } from '../features/notifications/screens';
import { orders } from '../features/orders/screens';
import { payments } from '../features/payments/screens';
import { privacy } from '../features/privacy/screens';
import { quotes } from '../features/quotes/screens';
import { reviews } from '../features/reviews/screens';
import { schedule } from '../features/schedule/screens';
import { shop } from '../features/shop/screens';
import { staff } from '../features/staff/screens';
import { support } from '../features/support/screens';
import type { AppFeature, Audience, Routes, ScreenEntry, TabEntry } from '../platform/routes';

/** The first screen that an audience has is the one it starts on. */
export const features: AppFeature[] = [
  accounts,
  about,
  bakers,
  chat,
  designs,
  earnings,
  notifications,
  orders,
  payments,
  privacy,
  quotes,
  reviews,
  schedule,
  shop,
  staff,
  support,
];

export const tabEntries: Record<string, TabEntry> = Object.fromEntries(
  features.flatMap(({ tabs }) => Object.entries(tabs ?? {})),
);

export function screensFor(audience: Audience): (ScreenEntry & { name: keyof Routes })[] {
  return features
    .flatMap(({ screens }) => Object.entries(screens) as [keyof Routes, ScreenEntry][])
    .filter(([, screen]) => screen.audience.includes(audience))
    .map(([name, screen]) => ({ name, ...screen }));
}

export function hasTabs(audience: Audience): audience is Role {
  return roles.some((role) => role === audience);
}
