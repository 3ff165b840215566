import type { Cake } from '@cake-market/contract';
import { renderCakeSvg } from '@cake-market/sketch';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface CakeSketchProps {
  cake: Cake;
  /** Side length in points. Without it the sketch fills its parent's width. */
  size?: number;
  /** Accessible name. Defaults to a description of `cake`. */
  label?: string;
}

export function CakeSketch({ cake, size, label }: CakeSketchProps): ReactNode {
  const svg = useMemo(() => renderCakeSvg(cake), [cake]);
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? cake.flavor}
      style={{ width: size ?? '100%', aspectRatio: 1 }}
    >
      <SvgXml xml={svg} width="100%" height="100%" />
    </View>
  );
}
