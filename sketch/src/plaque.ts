import type { Cake } from '@cake-market/contract';
import { getCyclic } from './arrays';
import { CHOCOLATE, CREAM, GOLD, SHADOW, isNearWhite, shadeColor } from './color';
import { getBounds } from './geometry';
import type { Scene } from './scene';
import { CANVAS_SIZE, createGroup, fillPath, strokePath, translateNode, type SvgNode } from './svg';
import { LINE_HEIGHT_RATIO, fitText, type FittedText } from './textFit';

const MAX_TEXT_WIDTH = 142;
const MAX_TEXT_HEIGHT = 50;
const PADDING = { x: 17, y: 9 };

export interface Plaque {
  text: FittedText;
  halfWidth: number;
  halfHeight: number;
  /** True on sticks above the cake, false on the board in front of it. */
  isTopper: boolean;
  /** Height of a topper's lower edge above the center of the top tier, before `detailScale`. */
  elevation: number;
}

/** The lines of the message, centered horizontally on the canvas. */
export interface MessageLayout {
  lines: string[];
  top: number;
  width: number;
  fontSize: number;
  lineHeight: number;
  color: string;
}

interface DrawnPlaque {
  /** The sticks or the cast shadow, which lie behind the toppings. */
  support: SvgNode;
  face: SvgNode;
  message: MessageLayout;
}

export function measurePlaque({ message, tiers, shape, decorations }: Cake): Plaque | null {
  if (!message.trim()) return null;
  const text = fitText(message, MAX_TEXT_WIDTH, MAX_TEXT_HEIGHT);
  return {
    text,
    halfWidth: Math.round(text.width / 2 + PADDING.x),
    halfHeight: Math.round((text.lines.length * text.fontSize * LINE_HEIGHT_RATIO) / 2 + PADDING.y),
    isTopper: tiers === 1 && !decorations.includes('candles'),
    // A lower topper would hide the lobes of a heart.
    elevation: shape === 'heart' ? 98 : 72,
  };
}

/** A label with bowed edges and notched corners, centered on the origin. */
function toLabelPath(halfWidth: number, halfHeight: number): string {
  const x = halfWidth - 11;
  const y = halfHeight - 3;
  const sideX = halfWidth - 3;
  const sideY = y - 8;
  return [
    `M${-x} ${-y}Q0 ${-y - 7} ${x} ${-y}q1 7 8 8`,
    `Q${sideX + 6} 0 ${sideX} ${sideY}q-7 1-8 8`,
    `Q0 ${y + 7} ${-x} ${y}q-1-7-8-8`,
    `Q${-sideX - 6} 0 ${-sideX} ${-sideY}q7-1 8-8Z`,
  ].join('');
}

export function drawPlaque(
  scene: Scene,
  { text, halfWidth, halfHeight, isTopper, elevation }: Plaque,
): DrawnPlaque {
  const { tiers, topTier, palette, detailScale } = scene;
  const bottomTier = getCyclic(tiers, 0);
  const stickHeight = Math.round(elevation * detailScale);
  const bottomY = isTopper
    ? topTier.center.y - stickHeight
    : getBounds(bottomTier.frontEdge).bottom + bottomTier.height + 4;
  const centerY = bottomY - halfHeight;
  const [plaqueColor, textColor] = isNearWhite(getCyclic(palette.tierColors, 0))
    ? [CHOCOLATE, CREAM]
    : [CREAM, CHOCOLATE];

  const label = toLabelPath(halfWidth, halfHeight);
  const stickX = Math.round(halfWidth * 0.68);
  const stickLength = halfHeight + stickHeight - 8;
  const support = isTopper
    ? strokePath(`M${-stickX} 0v${stickLength}M${stickX} 0v${stickLength}`, GOLD, 2.6)
    : fillPath(label, SHADOW, 0.18);
  const face = createGroup([
    translateNode(fillPath(label, shadeColor(plaqueColor, 0.45)), 1, 2),
    fillPath(label, plaqueColor),
    strokePath(label, GOLD, 1.8),
    strokePath(toLabelPath(halfWidth - 4, halfHeight - 4), GOLD, 0.7, 0.8),
  ]);

  const { lines, fontSize } = text;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const top = centerY - (lines.length * lineHeight) / 2;
  return {
    support: translateNode(support, CANVAS_SIZE / 2 + 2, centerY + 4),
    face: translateNode(face, CANVAS_SIZE / 2, centerY),
    message: { lines, top, width: 2 * halfWidth, fontSize, lineHeight, color: textColor },
  };
}
