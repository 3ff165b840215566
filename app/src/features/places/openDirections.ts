import type { Point } from '@cake-market/contract';
import { Linking } from 'react-native';

/** Opens the Google Maps app or, without it, a browser. The user picks the travel mode there. */
export async function openDirections({ lat, lon }: Point): Promise<void> {
  await Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`);
}
