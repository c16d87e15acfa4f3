import type { Pace } from '@hanken/sheets';

/** How many items make a short step. */
export const STEP = { rows: 25, visits: 10 } as const;

export async function eachInSteps<T>(
  items: readonly T[],
  perStep: number,
  pace: Pace,
  work: (item: T, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % perStep === 0) {
      await pace(index / items.length);
    }
    work(items[index], index);
  }
}

/** The pace of one stage, which takes the whole from one fraction to another. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return fraction => pace(from + fraction * (to - from));
}
