import { hash } from 'node:crypto';

/** Each `streamName` has its own sequence, so concurrent tasks don't affect each other's values. */
export function createRandom(seed: number, streamName: string) {
  let drawCount = 0;

  function drawFraction() {
    return (
      hash('sha256', `${seed}/${streamName}/${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32
    );
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)],
  };
}

export type Random = ReturnType<typeof createRandom>;
