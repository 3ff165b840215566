import { shadeColor, tintColor } from './color';
import { createNode, type SvgAttributes, type SvgNode } from './svg';

export type GradientStop = [offset: number, color: string, opacity?: number];

/** Collects the content of `<defs>`, storing each distinct gradient and group once. */
export class Definitions {
  private readonly idPrefix: string;
  private readonly isThumbnail: boolean;
  private readonly nodesByKey = new Map<unknown, SvgNode>();

  constructor(idPrefix: string, isThumbnail: boolean) {
    this.idPrefix = idPrefix;
    this.isThumbnail = isThumbnail;
  }

  /** Returns a reference for `href`. Calls `createDefinition` only for a new `key`. */
  addNode(key: unknown, createDefinition: () => SvgNode): string {
    let node = this.nodesByKey.get(key);
    if (!node) {
      const { tag, attributes, children } = createDefinition();
      const id = `${this.idPrefix}-${this.nodesByKey.size}`;
      node = createNode(tag, { ...attributes, id }, children);
      this.nodesByKey.set(key, node);
    }
    return `#${node.attributes.id}`;
  }

  /** Returns a paint for `fill` or `stroke`. */
  addGradient(
    tag: 'linearGradient' | 'radialGradient',
    attributes: SvgAttributes,
    stops: GradientStop[],
  ): string {
    const stopNodes = stops.map(([offset, stopColor, stopOpacity = 1]) =>
      createNode('stop', { offset, stopColor, stopOpacity }),
    );
    const key = JSON.stringify([tag, attributes, stops]);
    return `url(${this.addNode(key, () => createNode(tag, attributes, stopNodes))})`;
  }

  /** Returns a paint that shades a shape as a convex body lit from the left. Flat in a thumbnail. */
  addConvexGradient(color: string): string {
    if (this.isThumbnail) return color;
    return this.addGradient('radialGradient', { cx: '36%', cy: '28%', r: '80%' }, [
      [0, tintColor(color, 0.32)],
      [0.45, color],
      [1, shadeColor(color, 0.45)],
    ]);
  }

  toNode(): SvgNode {
    return createNode('defs', {}, [...this.nodesByKey.values()]);
  }
}
