import { getStateFromPath } from '@react-navigation/native';
import type { Routes } from '../platform/routes';

export type LinkState = ReturnType<typeof getStateFromPath>;

/** For any other screen, the parent's path is its own without the last segment. */
const parentPathsByRoute: Record<string, string> = {
  About: '/account',
  AskBakers: '/bakers',
  Availability: '/calendar',
  Calendar: '/orders',
  Checkout: '/orders',
  ClosedDates: '/calendar',
  ConfirmEmail: '/account',
  EditOutsideOrder: '/calendar',
  NewOutsideOrder: '/calendar',
  RequestCode: '/sign-in',
} satisfies Partial<Record<keyof Routes, string>>;

function removeLastSegment(path: string): string {
  const segments = path.replace(/\?.*/, '').split('/').filter(Boolean);
  return `/${segments.slice(0, -1).join('/')}`;
}

/** Like `getStateFromPath`, but with the screen's ancestors below it, so that Back leads to them. */
export function getBackStackFromPath<ParamList extends object>(
  path: string,
  config: Parameters<typeof getStateFromPath<ParamList>>[1],
): LinkState {
  const state = getStateFromPath(path, config);
  // The route at index 0 is the tabs, or the first screen of an audience without tabs.
  const route = state?.routes[1];
  if (!route) return state;

  const parentPath = parentPathsByRoute[route.name] ?? removeLastSegment(path);
  const parentState = getBackStackFromPath(parentPath, config);
  if (!parentState) return state;

  return { index: parentState.routes.length, routes: [...parentState.routes, route] };
}
