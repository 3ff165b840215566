import { getCyclic } from './arrays';

/** Side length of the square viewBox. Every length in this package is in these units. */
export const CANVAS_SIZE = 400;

export type SvgTag = 'defs' | 'g' | 'path' | 'use' | 'linearGradient' | 'radialGradient' | 'stop';

/** Names are camelCase, as in React. */
export type SvgAttributes = Record<string, string | number>;

export interface SvgNode {
  tag: SvgTag;
  attributes: SvgAttributes;
  children: SvgNode[];
}

export function createNode(
  tag: SvgTag,
  attributes: SvgAttributes,
  children: SvgNode[] = [],
): SvgNode {
  return { tag, attributes, children };
}

export function createGroup(children: SvgNode[]): SvgNode {
  return createNode('g', {}, children);
}

export function isSameNode(first: SvgNode, second: SvgNode): boolean {
  const attributeNames = Object.keys({ ...first.attributes, ...second.attributes });
  return (
    first.tag === second.tag &&
    attributeNames.every((name) => first.attributes[name] === second.attributes[name]) &&
    first.children.length === second.children.length &&
    first.children.every((child, index) => isSameNode(child, getCyclic(second.children, index)))
  );
}

// Both path functions use paint opacity, because `opacity` can cost an offscreen layer.
export function fillPath(d: string, fill: string, fillOpacity = 1): SvgNode {
  return createNode('path', { d, fill, fillOpacity });
}

export function strokePath(d: string, stroke: string, width: number, strokeOpacity = 1): SvgNode {
  return createNode('path', {
    d,
    fill: 'none',
    stroke,
    strokeWidth: roundLength(width),
    strokeOpacity,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });
}

/** Replaces any `transform` that `node` already has. */
export function translateNode(node: SvgNode, x: number, y: number): SvgNode {
  const transform = `translate(${roundLength(x)} ${roundLength(y)})`;
  return { ...node, attributes: { ...node.attributes, transform } };
}

export function roundLength(length: number): number {
  return Math.round(length * 10) / 10;
}
