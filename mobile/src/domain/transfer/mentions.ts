import { compact } from 'es-toolkit';

// What people write around an attraction's name. Each of these takes a cell's text apart.

const LIST_MARK = /^(?:[・•*●○◎□■◆◇▼#-]+|[\d０-９]{1,4}[.)．）](?!\d))\s*/;
const BRACKETED = /^[【[<＜〈《](.+)[】\]>＞〉》]$|[:：]$/;
/** Not within brackets, as in `Gemini (red, blue)`. */
const SEPARATOR = /\s*(?:[\n,;、，；→／]| \/ )(?![^(（]*[)）])\s*/;
const COUNT =
  /\s*[(（[]?(?:(?:×|(?<![A-Za-z])[xｘ]) ?([\d０-９]+)|([\d０-９]+) ?(?:回|x|times))[)）\]]?$/;
const PARK_AFTER = [
  /^(.+?)[(（]([^()（）]+(?:[(（][^()（）]+[)）])?)[)）]$/,
  /^(.+)(?:\s[-–—]\s|[@＠])(.+)$/,
];

/** `・Fujiyama`, `12. Fujiyama` and `【Fujiyama】` are all `Fujiyama`. */
export function withoutMarks(text: string): string {
  return text.replace(LIST_MARK, '').replace(BRACKETED, '$1').trim() || text;
}

/** `Fujiyama、Takabisha` is two names. */
export function splitNames(text: string): string[] {
  return compact(text.split(SEPARATOR));
}

/** `Fujiyama ×2` and `Fujiyama (2回)` are `Fujiyama` and `2`. */
export function splitCount(text: string): [string, string] {
  const match = COUNT.exec(text);
  return match?.index ? [text.slice(0, match.index), match[1] ?? match[2]] : [text, ''];
}

/** `Raptor (Cedar Point)` and `Raptor - Cedar Point` are `Raptor` and `Cedar Point`. */
export function splitPark(text: string, isPark?: (name: string) => boolean): string[] {
  const readings = compact(PARK_AFTER.map(pattern => pattern.exec(text))).map(([, name, park]) => [
    name.trim(),
    park.trim(),
  ]);
  return readings.find(([, park]) => isPark?.(park)) ?? readings[0] ?? [text, ''];
}

/** A cell's first name, with nothing around it. */
export function bareName(text: string): string {
  return splitPark(splitCount(withoutMarks(splitNames(text)[0] ?? text))[0])[0];
}
