import type { SvgTag } from '@cake-market/sketch';
import type { ElementType } from 'react';

/** React DOM renders SVG elements itself, without react-native-svg's wrapper around each one. */
export function getSvgComponent(tag: SvgTag): ElementType {
  return tag;
}
