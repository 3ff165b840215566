import { roles } from '@cake-market/contract';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  useNavigationContainerRef,
  type InitialState,
  type LinkingOptions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useState } from 'react';
import { useOptionalUser } from '../platform/currentUser';
import {
  clearDestination,
  getDestinationPath,
  saveDestination,
  setCurrentPath,
} from '../platform/destination';
import type { Audience, RouteList } from '../platform/routes';
import { hasTabs } from './features';
import { linkingFor } from './linking';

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

function createLinking(audience: Audience, acceptsLinks: () => boolean): LinkingOptions<RouteList> {
  return {
    ...linkingFor(audience),
    getStateFromPath(path, config) {
      if (!acceptsLinks()) return undefined;
      const state = getStateFromPath(path, config);
      if (!state && !hasTabs(audience) && isSignedInPath(path)) saveDestination(path);
      return state;
    },
  };
}

/**
 * Props for the `NavigationContainer` of `audience`. A link that needs an account is saved, and
 * opened after sign-in. `isLaunch` is true for the first container since the app started.
 */
export function useLinkingProps(audience: Audience, isLaunch: boolean): LinkingProps {
  const ref = useNavigationContainerRef<RouteList>();
  const user = useOptionalUser();
  // Every container reads the initial URL as it mounts, but only the first may act on it.
  const [linking] = useState(() => createLinking(audience, () => isLaunch || ref.isReady()));
  const [initialState] = useState(() => {
    const path = user && hasTabs(audience) && getDestinationPath(user.id);
    return path ? getStateFromPath(path, linking.config) : undefined;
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
