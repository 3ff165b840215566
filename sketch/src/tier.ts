import { getCyclic } from './arrays';
import { WHITE, shadeColor, tintColor } from './color';
import { drawDrip } from './drip';
import { getFrostingStyle } from './frostings';
import { closePolyline, toPolygonPath, toPolylinePath } from './geometry';
import { addTopGradient, addWallGradient, drawContactShadow } from './lighting';
import { drawParticles } from './particles';
import { drawBorder } from './piping';
import { getWallLine, projectOutline, toWallBandPath, type Prism } from './prism';
import type { Scene } from './scene';
import { fillPath, strokePath, type SvgNode } from './svg';

function drawTopFace({ definitions, detailScale }: Scene, tier: Prism, color: string): SvgNode[] {
  const edgeHighlight = definitions.addGradient('linearGradient', {}, [
    [0, WHITE, 0],
    [0.25, WHITE, 0.55],
    [0.8, WHITE, 0],
  ]);
  return [
    fillPath(toWallBandPath(tier, -0.01, 0.035), tintColor(color, 0.15), 0.55),
    fillPath(toPolygonPath(projectOutline(tier)), addTopGradient(definitions, color)),
    strokePath(toPolylinePath(tier.frontEdge), edgeHighlight, 2 * detailScale),
  ];
}

export function drawTier(scene: Scene, tier: Prism, tierIndex: number): SvgNode[] {
  const { cake, definitions, detailScale, palette, seed } = scene;
  const { drawTexture, borderStyles, hasTopBorder } = getFrostingStyle(cake.frosting);
  const colors = {
    wall: getCyclic(palette.tierColors, tierIndex),
    piping: getCyclic(palette.pipingColors, tierIndex),
  };
  const borderStyle = getCyclic(borderStyles, seed);
  const hasDrip = cake.decorations.includes('drip');
  // A border emphasizes the cleft of a heart, whatever the frosting.
  const isTopPiped = cake.shape === 'heart' || (hasTopBorder && !hasDrip);
  const wall = toWallBandPath(tier, 0, 1);
  const topPerimeter = closePolyline(projectOutline(tier, 0.97));
  return [
    ...drawContactShadow(scene, tier),
    // The contour separates a pale cake from a pale background.
    strokePath(wall + toPolygonPath(projectOutline(tier)), shadeColor(colors.wall, 0.45), 1.4, 0.6),
    fillPath(wall, addWallGradient(definitions, tier, colors.wall)),
    ...drawTexture(scene, tier, colors),
    ...(hasDrip ? drawDrip(scene, tier, tierIndex) : []),
    ...drawTopFace(scene, tier, hasDrip ? palette.dripColor : colors.wall),
    ...drawParticles(scene, tier, tierIndex),
    ...drawBorder(getWallLine(tier, 0.98), borderStyle, colors.piping, detailScale),
    ...(isTopPiped ? drawBorder(topPerimeter, borderStyle, colors.piping, detailScale * 0.85) : []),
  ];
}
