import { memoByIdentity } from '../memo';
import { JAPAN, type Park, type Places } from '../places/places';

/** Open before closed, Japan before overseas, and then the longest line-up first. */
export const parksByProminence = memoByIdentity((places: Places): readonly Park[] =>
  places.parks
    .map(park => ({
      park,
      group: 2 * Number(park.closed) + Number(park.country !== JAPAN.country),
      size: places.attractionsOf(park.id).length,
    }))
    .sort((a, b) => a.group - b.group || b.size - a.size)
    .map(({ park }) => park),
);
