import { createArray } from './arrays';
import { SHADOW, WHITE } from './color';
import { formatPoints, toPolylinePath, translatePoint } from './geometry';
import { addWallGradient } from './lighting';
import { getWallPoint, type Prism } from './prism';
import { createRandom } from './random';
import type { Scene } from './scene';
import { fillPath, strokePath, translateNode, type SvgNode } from './svg';

const DRIP_SPACING = 23;
/** Texture coordinate of the glaze's lower edge between two drips. */
const ARCH_V = 0.09;

export function drawDrip(
  { definitions, detailScale, palette, seed }: Scene,
  tier: Prism,
  tierIndex: number,
): SvgNode[] {
  const random = createRandom(`${tierIndex} ${seed} drip`);
  const dripCount = Math.round(tier.wallLength / (DRIP_SPACING * detailScale));
  const drips = createArray(dripCount, (index) => {
    const tipV = index % 2 === 0 ? random(0.2, 0.32) : random(0.38, 0.64);
    const formatAt = (offset: number, v: number, offsetY = 0): string =>
      formatPoints(
        translatePoint(
          getWallPoint(tier, (index + offset) / dripCount, v),
          0,
          offsetY * detailScale,
        ),
      );
    return {
      contour: [
        `C${formatAt(0.46, ARCH_V)} ${formatAt(0.3, tipV, -10)} ${formatAt(0.29, tipV)}`,
        `C${formatAt(0.28, tipV, 9)} ${formatAt(0.72, tipV, 9)} ${formatAt(0.71, tipV)}`,
        `C${formatAt(0.7, tipV, -10)} ${formatAt(0.54, ARCH_V)} ${formatAt(1, ARCH_V)}`,
      ].join(''),
      highlight: `M${formatAt(0.43, tipV * 0.8)} ${formatAt(0.41, tipV, 1)}`,
    };
  });
  const upperEdge = toPolylinePath([
    ...[...tier.frontEdge].reverse(),
    getWallPoint(tier, 0, ARCH_V),
  ]);
  const glaze = `${upperEdge}${drips.map(({ contour }) => contour).join('')}Z`;
  return [
    translateNode(fillPath(glaze, SHADOW, 0.16), 0, 2.2 * detailScale),
    fillPath(glaze, addWallGradient(definitions, tier, palette.dripColor)),
    strokePath(
      drips
        .slice(1, -1)
        .map(({ highlight }) => highlight)
        .join(''),
      WHITE,
      1.8 * detailScale,
      0.45,
    ),
  ];
}
