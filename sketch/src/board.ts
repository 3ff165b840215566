import { GOLD, SHADOW, shadeColor, tintColor } from './color';
import { getBounds, toEllipsePath, toPolygonPath } from './geometry';
import { addTopGradient } from './lighting';
import { projectOutline, toWallBandPath } from './prism';
import type { Scene } from './scene';
import { fillPath, strokePath, translateNode, type SvgNode } from './svg';

const PORCELAIN = '#f3e4d6';

function addShadowGradient({ definitions }: Scene): string {
  return definitions.addGradient('radialGradient', {}, [
    [0.6, SHADOW, 0.3],
    [1, SHADOW, 0],
  ]);
}

/** The paths have their origin at the lowest point of the board's front edge. */
function drawPedestal(scene: Scene): SvgNode[] {
  const { board, definitions } = scene;
  const glaze = definitions.addGradient('linearGradient', {}, [
    [0, shadeColor(PORCELAIN, 0.2)],
    [0.42, PORCELAIN],
    [0.66, shadeColor(PORCELAIN, 0.35)],
    [1, shadeColor(PORCELAIN, 0.2)],
  ]);
  const nodes = [
    fillPath(toEllipsePath(5, 35, 92, 19), addShadowGradient(scene)),
    fillPath(
      'M-24-10C-16 16-36 20-58 25Q-68 28-66 32C-56 48 56 48 66 32Q68 28 58 25C36 20 16 16 24-10Z',
      glaze,
    ),
    fillPath('M-24-10H24L22.5 5Q0 10-22.5 5Z', SHADOW, 0.12),
    strokePath('M-66 32C-56 48 56 48 66 32', GOLD, 2.4),
  ];
  const originY = getBounds(board.frontEdge).bottom + board.height;
  return nodes.map((node) => translateNode(node, board.center.x, originY));
}

function drawTableShadow({ board }: Scene): SvgNode[] {
  const footprint = toPolygonPath(projectOutline(board, 0.98));
  return [20, 13, 6].map((width) =>
    translateNode(strokePath(footprint, SHADOW, width, 0.05), 2, board.height + 2),
  );
}

export function drawBoard(scene: Scene): SvgNode[] {
  const { board, definitions, pedestalHeight } = scene;
  const topFace = toPolygonPath(projectOutline(board));
  return [
    ...(pedestalHeight > 0 ? drawPedestal(scene) : drawTableShadow(scene)),
    fillPath(toWallBandPath(board, 0, 1), shadeColor(GOLD, 0.12)),
    fillPath(topFace, addTopGradient(definitions, PORCELAIN)),
    strokePath(topFace, tintColor(GOLD, 0.35), 2),
  ];
}
