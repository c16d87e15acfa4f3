import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 } from 'uuid';

/** Random choices that are the same for the same seed. */
export interface Dice {
  /** Both ends included. */
  between(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  /** Picks earlier items more often. */
  favour<T>(items: readonly T[]): T;
  uuid(): string;
}

export function createDice(seed: number): Dice {
  const generator = mersenne(seed);
  const between = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    between,
    chance: probability => uniformFloat32(generator) < probability,
    pick: items => items[between(0, items.length - 1)],
    favour: items => items[Math.floor(uniformFloat32(generator) ** 2 * items.length)],
    uuid: () =>
      v4({ random: new Uint8Array(new Int32Array(4).map(() => generator.next()).buffer) }),
  };
}
