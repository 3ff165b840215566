import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useOptionalUser } from '../platform/currentUser';
import { audienceOf, type Audience, type RouteList } from '../platform/routes';
import { cancelConfirmation } from '../ui/confirm';
import { useColors, useIsDark } from '../ui/theme';
import { LanguageBoundary } from './LanguageBoundary';
import { RouteScreen } from './RouteScreen';
import { getRoutes, hasTabs } from './routeTable';
import { overrideStackRouter } from './stackRouter';
import { useLinkingProps } from './useLinkingProps';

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

function AudienceNavigation({
  audience,
  isLaunch,
}: {
  audience: Audience;
  isLaunch: boolean;
}): ReactNode {
  const theme = useNavigationTheme();
  const linkingProps = useLinkingProps(audience, isLaunch);
  return (
    <NavigationContainer {...linkingProps} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ state: cancelConfirmation }}
        UNSTABLE_router={overrideStackRouter}
      >
        {hasTabs(audience) && <Stack.Screen name="Home" component={RouteScreen} />}
        <Stack.Group
          screenLayout={({ children }) => <LanguageBoundary>{children}</LanguageBoundary>}
        >
          {getRoutes(audience).map(({ name }) => (
            <Stack.Screen key={name} name={name} component={RouteScreen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation(): ReactNode {
  const audience = audienceOf(useOptionalUser());
  const [launchAudience] = useState(audience);
  const [isLaunch, setIsLaunch] = useState(true);
  if (isLaunch && audience !== launchAudience) setIsLaunch(false);
  return <AudienceNavigation key={audience} audience={audience} isLaunch={isLaunch} />;
}
