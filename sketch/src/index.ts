import type { Cake } from '@cake-market/contract';

export interface RenderOptions {
  /** Selects one of the deterministic variations of the same design. */
  seed?: number;
}

export function renderCakeSvg(cake: Cake, { seed = 0 }: RenderOptions = {}): string {
  const color = cake.colors[seed % cake.colors.length] ?? '#fff4e0';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400"><rect x="80" y="160" width="240" height="140" fill="${color}"/></svg>`;
}
