import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`, so that only those in use are bundled. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'text',
  filled,
}: IconProps): ReactNode {
  const foreground = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={foreground}
        fill={filled ? foreground : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
});
