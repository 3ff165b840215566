import { roles, type Role, type User } from '@cake-market/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  | 'Design'
  | 'Bakers'
  | 'Chats'
  | 'Orders'
  | 'Inbox'
  | 'Board'
  | 'Profile'
  | 'Jobs'
  | 'History'
  | 'Account';

/** `conversationId` is the chat that a wide screen shows beside the inbox. */
export type TabRoutes = Record<TabName, { conversationId?: string } | undefined>;

/** Each feature adds its routes and their parameters, in its `routes.ts`. */
export interface Routes {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

/** Decides which screens exist. Until her profile is set up, a user has only its next step. */
export type Audience = 'visitor' | `needs_${NonNullable<User['needs']>}` | Role;

/** For screens that need no account. They must not call `useUser`. */
export const publicAudience: readonly Audience[] = ['visitor', ...roles];

export function audienceOf(user: User | null): Audience {
  if (!user) return 'visitor';
  return user.needs ? `needs_${user.needs}` : user.role;
}

export interface RouteEntry {
  /** Its address in a browser and in a deep link. */
  path: string;
  audience: readonly Audience[];
}

export type RouteTable = Partial<Record<keyof Routes, RouteEntry>>;
