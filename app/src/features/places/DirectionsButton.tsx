import type { Point } from '@cake-market/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '../../ui/Button';

interface DirectionsButtonProps extends Pick<ButtonProps, 'label' | 'small'> {
  destination: Point;
}

/** Opens the Google Maps app or, without it, a browser. The user picks the travel mode there. */
export function DirectionsButton({
  destination: { lat, lon },
  ...buttonProps
}: DirectionsButtonProps): ReactNode {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`;
  return (
    <Button
      {...buttonProps}
      kind="secondary"
      icon={Navigation}
      onPress={() => Linking.openURL(url)}
    />
  );
}
