import { groupBy, uniq } from 'es-toolkit';
import { JAPAN, type Places } from '../places/places';
import type { Scope } from '../progress/completion';
import { isLocated } from './mapBox';
import { parksByProminence } from './prominence';

/** Prefecture codes run from north to south, so each district is known by its first. */
const DISTRICTS = [
  ['kyushu', 'JP-40'],
  ['chugoku', 'JP-31'],
  ['kinki', 'JP-24'],
  ['chubu', 'JP-15'],
  ['kanto', 'JP-08'],
] as const;
type District = (typeof DISTRICTS)[number][0] | 'tohoku';

function districtOf(prefecture: Scope): District {
  return DISTRICTS.find(([, first]) => prefecture >= first)?.[0] ?? 'tohoku';
}

interface FilterChoices {
  prefectures: [District, Scope[]][];
  countries: Scope[];
  parkGenres: string[];
}

/** Taken from the parks themselves, so that an update can bring a new country or kind of park. */
export function filterChoicesOf(places: Places): FilterChoices {
  const parks = parksByProminence(places).filter(isLocated);
  const inJapan = parks.filter(park => park.country === JAPAN.country);
  const byDistrict = groupBy(uniq(inJapan.map(park => park.region)).sort(), districtOf);
  return {
    prefectures: Object.entries(byDistrict) as FilterChoices['prefectures'],
    countries: uniq(parks.map(park => park.country)).filter(code => code !== JAPAN.country),
    parkGenres: uniq(parks.flatMap(park => park.genreTags)),
  };
}
