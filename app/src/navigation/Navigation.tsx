import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { store, userAtom } from '../platform/currentUser';
import { destinationAtom } from '../platform/destination';
import { audienceOf, type Audience, type RouteList } from '../platform/routes';
import { useColors, useIsDark } from '../ui/theme';
import { hasTabs, screensFor } from './features';
import { linkingFor } from './linking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RouteList>();

function useNavigationTheme(): Theme {
  const dark = useIsDark();
  const colors = useColors();
  return useMemo(() => {
    const { accent, background, surface, text, border } = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary: accent, notification: accent, background, card: surface, text, border },
    };
  }, [dark, colors]);
}

/** Keeps an address that a visitor can't open, to go there once she has signed in. */
function rememberingDestination(linking: LinkingOptions<RouteList>): LinkingOptions<RouteList> {
  return {
    ...linking,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      // After signing out, a browser's address is still the Account tab's.
      if (!state && !['/', '/account'].includes(path)) store.set(destinationAtom, path);
      return state;
    },
  };
}

function AudienceNavigation({ audience }: { audience: Audience }): ReactNode {
  const theme = useNavigationTheme();
  const isHome = hasTabs(audience);
  const [start] = useState(() => {
    const linking = linkingFor(audience);
    if (audience === 'visitor') return { linking: rememberingDestination(linking) };
    const destination = isHome && store.get(destinationAtom);
    return {
      linking,
      initialState: destination ? getStateFromPath(destination, linking.config) : undefined,
    };
  });

  useEffect(() => {
    if (isHome) store.set(destinationAtom, null);
  }, [isHome]);

  return (
    <NavigationContainer {...start} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isHome && <Stack.Screen name="Home" component={Tabs} />}
        {screensFor(audience).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation(): ReactNode {
  const audience = audienceOf(useAtomValue(userAtom));
  return <AudienceNavigation key={audience} audience={audience} />;
}
