import type { SvgTag } from '@cake-market/sketch';
import type { ElementType } from 'react';
import { Defs, G, LinearGradient, Path, RadialGradient, Stop, Use } from 'react-native-svg';

const componentsByTag: Record<SvgTag, ElementType> = {
  defs: Defs,
  g: G,
  path: Path,
  use: Use,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
};

export function getSvgComponent(tag: SvgTag): ElementType {
  return componentsByTag[tag];
}
