import { foldNames, type Folded } from './fold';

export interface Named {
  name: string;
  nameJa: string | null;
  reading: string | null;
  aliases: string[];
}

/** The folded names of a run of items as one text, which the engine's own `indexOf` can scan. */
export interface Keys extends Folded {
  /** The index of the run's first item. */
  first: number;
  /** For each character, which of the run's items it belongs to. */
  owners: Uint16Array;
}

// One of these stands before every name, and the first also ends the text.
const ITEM = '\u0001';
const NAME = '\u0002';
export const ALIAS = '\u0003';

export function buildKeys(items: readonly Named[], first: number): Keys {
  const lines = items.map(({ name, nameJa, reading, aliases }) => {
    const names = name + NAME + (nameJa ?? '') + NAME + (reading ?? '');
    const line = aliases.length > 0 ? names + ALIAS + aliases.join(ALIAS) : names;
    // An imported name can hold anything, and a stray divider would shift every later item.
    return line.includes(ITEM) ? line.replaceAll(ITEM, ' ') : line;
  });
  const { text, wordStarts } = foldNames(ITEM + lines.join(ITEM) + ITEM);
  const owners = new Uint16Array(text.length);
  for (let owner = 0, start = 0; owner < items.length; owner++) {
    const end = text.indexOf(ITEM, start + 1);
    owners.fill(owner, start, end);
    start = end;
  }
  return { text, wordStarts, owners, first };
}
