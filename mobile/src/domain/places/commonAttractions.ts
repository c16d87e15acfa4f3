import type { Genre } from '@hanken/contract';
import { foldText } from '../search/fold';
import { isOwn } from './ownEntries';
import type { Attraction, Park } from './places';

export interface CommonAttraction {
  name: string;
  nameJa: string;
  genre: Genre;
}

export const COMMON_ATTRACTIONS: CommonAttraction[] = [
  { name: 'Ferris wheel', nameJa: '観覧車', genre: 'flat' },
  { name: 'Go-karts', nameJa: 'ゴーカート', genre: 'other' },
  { name: 'Merry-go-round', nameJa: 'メリーゴーラウンド', genre: 'flat' },
  { name: 'Teacups', nameJa: 'コーヒーカップ', genre: 'flat' },
  { name: 'Mini train', nameJa: '豆汽車', genre: 'kids' },
  { name: 'Roller coaster', nameJa: 'ジェットコースター', genre: 'coaster' },
  { name: 'Haunted house', nameJa: 'お化け屋敷', genre: 'dark' },
  { name: 'Water slide', nameJa: 'ウォータースライダー', genre: 'water' },
  { name: 'Stage show', nameJa: 'ステージショー', genre: 'show' },
];

/** What most small parks have, for one whose line-up the catalog lacks, less what is added. */
export function commonAttractionsAt(park: Park, lineUp: readonly Attraction[]): CommonAttraction[] {
  if (lineUp.some(({ id, closed }) => !isOwn(id) && (park.closed || !closed))) {
    return [];
  }
  const added = new Set(lineUp.filter(({ id }) => isOwn(id)).map(({ name }) => foldText(name)));
  return COMMON_ATTRACTIONS.filter(
    ({ name, nameJa }) => !added.has(foldText(name)) && !added.has(foldText(nameJa)),
  );
}
