import { MINUTE, SECOND, type Place } from '@cake-market/contract';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../../platform/api';
import { t } from './words';

const LOCATION_TIMEOUT = 8 * SECOND;
const CACHED_POSITION_LIMITS = { maxAge: 5 * MINUTE, requiredAccuracy: 500 };

interface LocationState {
  status: 'loading' | 'granted' | 'denied' | 'unavailable';
  /** The device's exact point, with the name of the nearest locality. */
  place: Place | null;
}

async function locateDevice(): Promise<LocationState> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied', place: null };
  const { coords } =
    (await getLastKnownPositionAsync(CACHED_POSITION_LIMITS)) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  const point = { lat: coords.latitude, lon: coords.longitude };
  // The point is usable without a name, so a failed lookup is not an error.
  const nearest = await api.findNearestPlace(point).catch(() => null);
  const name = nearest?.place?.name ?? t('currentLocation');
  return { status: 'granted', place: { ...point, name } };
}

/**
 * Requests permission and a position on mount and on each `requestLocation` call. The status
 * becomes 'unavailable' after LOCATION_TIMEOUT, and a result that arrives later still applies.
 */
export function useDeviceLocation(): LocationState & { requestLocation: () => void } {
  const [state, setState] = useState<LocationState>({ status: 'loading', place: null });
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    const unavailable: LocationState = { status: 'unavailable', place: null };
    const timer = setTimeout(() => setState(unavailable), LOCATION_TIMEOUT);
    void locateDevice()
      .catch(() => unavailable)
      .then((result) => {
        clearTimeout(timer);
        if (!isCancelled) setState(result);
      });
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [requestCount]);

  const requestLocation = useCallback(() => {
    setState({ status: 'loading', place: null });
    setRequestCount((count) => count + 1);
  }, []);

  return { ...state, requestLocation };
}
