import type { Genre } from '@hanken/contract';
import { sumBy } from 'es-toolkit';
import type { Explored } from '../explore/filters';
import { countCoasterCredits } from '../progress/credits';
import { foldText } from '../search/fold';
import { COMMON_ATTRACTIONS, type CommonAttraction } from './commonAttractions';

const TELLING_WORDS: CommonAttraction[] = [
  ...COMMON_ATTRACTIONS,
  { name: 'Coaster', nameJa: 'コースター', genre: 'coaster' },
  { name: 'Parade', nameJa: 'パレード', genre: 'show' },
];

/** Someone with more coasters than this, and than other rides, is counting them. */
const COUNTER_FROM = 10;

function isCounter({ ledger, credits, places }: Explored): boolean {
  const logged = sumBy(Object.values(ledger.parks), park => Object.keys(park.attractions).length);
  const half = (logged + Object.keys(credits).length) / 2;
  return countCoasterCredits(ledger, credits, places) > Math.max(COUNTER_FROM, half);
}

/**
 * The genre that a new attraction starts with. Unless its name says otherwise, what a coaster
 * counter adds is a coaster: as anything else it would earn no credit.
 */
export function likelyGenre(typed: string, explored: Explored): Genre {
  const text = foldText(typed);
  const told = TELLING_WORDS.find(({ name, nameJa }) =>
    [name, nameJa].some(word => text.includes(foldText(word))),
  );
  return told?.genre ?? (isCounter(explored) ? 'coaster' : 'other');
}
