import { isDeepStrictEqual } from 'node:util';
import { union } from 'es-toolkit';
import { withMerges } from './facts';

/** Every table that the deeds can lead to: in any order, each acknowledged one and any of the rest. */
function outcomes(facts, deeds, seen) {
  const stopsHere = deeds.some(deed => deed.isAcknowledged) ? [] : [withMerges(facts)];
  return stopsHere.concat(
    deeds.flatMap(deed => {
      const next = { ...facts };
      deed.effect(next, seen);
      return outcomes(
        next,
        deeds.filter(other => other !== deed),
        seen,
      );
    }),
  );
}

/**
 * Checks what is on the phone against what was there before. An acknowledged deed has happened, a
 * refused one has not, and one that a kill cut short has happened wholly or not at all. A deed done
 * `inSteps` may have stopped halfway, which leaves each fact as it was or as it was meant to be.
 */
export function judge(before, deeds, seen) {
  const counted = deeds.filter(deed => deed.effect && (!deed.refusal || deed.inSteps));
  const allowed = outcomes(before, counted, seen);
  const found = withMerges(seen);
  if (allowed.some(facts => isDeepStrictEqual(facts, found))) {
    return;
  }
  if (!counted.some(deed => deed.inSteps && (!deed.isAcknowledged || counted.length > 1))) {
    expect(found).toEqual(allowed.at(-1));
  }
  for (const key of union(Object.keys(found), Object.keys(allowed[0]))) {
    expect(allowed.map(facts => [key, facts[key]])).toContainEqual([key, found[key]]);
  }
}
