import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { Audience, RouteList } from '../platform/routes';
import { serverUrl } from '../platform/server';
import { getRoutes, hasTabs } from './routeTable';
import { tabSets } from './tabSets';

export function linkingFor(audience: Audience): LinkingOptions<RouteList> {
  const routes = getRoutes(audience);
  const tabs = hasTabs(audience) && tabSets[audience];
  return {
    prefixes: [createURL('/'), serverUrl],
    // The default discards the link after 150 ms, which a cold start on a slow phone exceeds.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      // A screen opened by its address gets this one under it, so that Back has somewhere to go.
      initialRouteName: tabs ? 'Home' : routes[0]?.name,
      screens: {
        ...(tabs && { Home: { screens: pathsOf(tabs) } }),
        ...pathsOf(routes),
      },
    },
  };
}

function pathsOf(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}
