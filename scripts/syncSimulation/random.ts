import { createHash } from 'node:crypto';

export type Random = {
  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number): number;
  drawBoolean(probability: number): boolean;
  drawElement<Value>(values: Value[]): Value | undefined;
  drawId(): string;
};

/** Returns the same sequence for the same `seed`. */
export function createRandom(seed: number): Random {
  let drawCount = 0;
  function drawBytes(): Buffer {
    return createHash('md5').update(`${seed}:${drawCount++}`).digest();
  }
  function drawFraction(): number {
    return drawBytes().readUInt32BE() / 2 ** 32;
  }
  return {
    drawInteger: (limit) => Math.floor(drawFraction() * limit),
    drawBoolean: (probability) => drawFraction() < probability,
    drawElement: (values) => values[Math.floor(drawFraction() * values.length)],
    drawId: () => drawBytes().toString('hex'),
  };
}
