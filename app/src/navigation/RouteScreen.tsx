import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Refusal } from '@cake-market/contract';
import { useOnline } from '../platform/connection';
import type { Routes, ScreenProps } from '../platform/routes';
import { Loaded } from '../ui/Loaded';
import { loadDeferredScreens, useScreenComponent } from './screenRegistry';

/** A visitor who goes no further than these never downloads the deferred screens. */
const LANDING_ROUTES: (keyof Routes)[] = ['Welcome', 'Shop', 'Baker'];

/** Renders the route's screen. The deferred screens load while a visitor fills in a sign-in form. */
export function RouteScreen(props: ScreenProps<keyof Routes>): ReactNode {
  const routeName = props.route.name;
  const ScreenComponent = useScreenComponent(routeName);
  const isOnline = useOnline();
  const [error, setError] = useState<Error | null>(null);

  // Runs again on reconnect, to retry after a failure.
  useEffect(() => {
    if (LANDING_ROUTES.includes(routeName)) return;
    loadDeferredScreens().catch(() => setError(new Refusal('unreachable')));
  }, [routeName, isOnline]);

  // A retry reloads the page, because a release replaces the chunk that this page refers to.
  const query = { data: ScreenComponent, error, refetch: () => reloadAppAsync() };
  return <Loaded query={query}>{(Screen) => <Screen {...props} />}</Loaded>;
}
