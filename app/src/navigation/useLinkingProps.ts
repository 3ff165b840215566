import { roles } from '@cake-market/contract';
import {
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  useNavigationContainerRef,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useOptionalUser } from '../platform/currentUser';
import {
  clearDestination,
  getDestinationPath,
  saveDestination,
  setCurrentPath,
} from '../platform/destination';
import type { Audience, RouteList } from '../platform/routes';
import { getBackStackFromPath, type LinkState } from './backStack';
import { linkingFor } from './linking';
import { hasTabs } from './routeTable';

interface LinkingProps {
  ref: NavigationContainerRefWithCurrent<RouteList>;
  linking: LinkingOptions<RouteList>;
  initialState: InitialState | undefined;
  onReady: () => void;
  onStateChange: () => void;
}

/** False for the root path, an unknown path and the sign-in screens. */
function isSignedInPath(path: string): boolean {
  return roles.some((role) => {
    const state = getStateFromPath(path, linkingFor(role).config);
    return state && findFocusedRoute(state)?.name !== 'Home';
  });
}

function createLinking(
  audience: Audience,
  isLaunch: boolean,
  ref: LinkingProps['ref'],
): LinkingOptions<RouteList> {
  return {
    ...linkingFor(audience),

    getStateFromPath(path, config) {
      // Every container reads the initial URL as it mounts, but only the first may act on it.
      if (!isLaunch && !ref.isReady()) return undefined;
      const state = getBackStackFromPath(path, config);
      if (state) return state;

      if (!hasTabs(audience) && isSignedInPath(path)) saveDestination(path);
      // Back can reach another audience's path, such as sign-in. This restores the screen's URL.
      return Platform.OS === 'web' && ref.isReady() ? (ref.getRootState() as LinkState) : undefined;
    },

    // A running app opens a link above its current screens, without the link's ancestors.
    getActionFromState: ({ routes }, config) =>
      getActionFromState({ routes: routes.slice(-1) }, config),
  };
}

/**
 * Props for the `NavigationContainer` of `audience`. A link that needs an account is saved, and
 * opened after sign-in. `isLaunch` is true for the first container since the app started.
 */
export function useLinkingProps(audience: Audience, isLaunch: boolean): LinkingProps {
  const ref = useNavigationContainerRef<RouteList>();
  const user = useOptionalUser();
  const [linking] = useState(() => createLinking(audience, isLaunch, ref));
  const [initialState] = useState(() => {
    const path = user && hasTabs(audience) && getDestinationPath(user.id);
    return path ? getBackStackFromPath(path, linking.config) : undefined;
  });

  function recordCurrentPath(): void {
    const state = ref.getRootState();
    if (state) setCurrentPath(getPathFromState(state, linking.config));
  }

  function handleReady(): void {
    recordCurrentPath();
    if (hasTabs(audience)) clearDestination();
  }

  return { ref, linking, initialState, onReady: handleReady, onStateChange: recordCurrentPath };
}
