import { createArray, getCyclic } from './arrays';
import { WHITE, shadeColor, tintColor } from './color';
import { toEllipsePath } from './geometry';
import { createRandom } from './random';
import type { Scene } from './scene';
import { CANVAS_SIZE, fillPath, roundLength, type SvgNode } from './svg';

const WALL_COLORS = ['#f2cdcb', '#c6d9cb', '#ecd3b0', '#d3cbe6', '#c3d8e4'];
const ARCH_PATH = 'M52 400V178a148 148 0 0 1 296 0V400Z';

export function drawBackdrop({ board, definitions, seed }: Scene): SvgNode[] {
  const random = createRandom(`${seed} backdrop`);
  const color = getCyclic(WALL_COLORS, seed);
  const horizonY = roundLength(board.center.y - 10);
  const wallPaint = definitions.addGradient('radialGradient', { cx: '35%', cy: '30%', r: '90%' }, [
    [0, tintColor(color, 0.25)],
    [1, shadeColor(color, 0.2)],
  ]);
  const tablePaint = definitions.addGradient('linearGradient', { x2: '0%', y2: '100%' }, [
    [0, shadeColor(color, 0.22)],
    [1, tintColor(color, 0.3)],
  ]);
  const bokeh = createArray(14, () =>
    toEllipsePath(random(0, CANVAS_SIZE), random(0, horizonY), random(3, 13)),
  );
  return [
    fillPath(`M0 0H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`, wallPaint),
    fillPath(seed % 2 === 0 ? ARCH_PATH : bokeh.join(''), WHITE, 0.3),
    fillPath(`M0 ${horizonY}H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`, tablePaint),
  ];
}
