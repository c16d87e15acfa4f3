import { headerKey } from '@hanken/sheets';
import { plain } from './cells';

/** What a column can hold. A `tally` has a date or a year as its heading, and counts under it. */
export const ROLES = [
  'date',
  'park',
  'attraction',
  'count',
  'wait',
  'time',
  'seat',
  'note',
  'ridden',
  'tally',
  'year',
  'month',
  'day',
  'genre',
  'entry',
  'timeZone',
  'parkId',
  'attractionId',
] as const;
export type Role = (typeof ROLES)[number];

type Headings = Partial<Record<Role, string>>;

/** Patterns for a whole `headerKey`. */
const CLEAR: Headings = {
  date:
    '(ride|visit|trip)?date(ridden|visited|of(first)?(ride|visit)|(and)?time)?|(ridden|visited)on|' +
    '(date)?(first|last)(ridden|ride)(date|on)?|when|' +
    '日付|日にち|日時|年月日|初?(乗車|訪問|来園|入園|利用|体験|搭乗|乗った|行った|インパ)(年月)?日[時付]?',
  park: '(theme|amusement)?park(name)?|(テーマ)?パーク名?|遊園地名?|園名',
  attraction:
    '((attraction|ride|(roller)?coaster)(name)?|(アトラクション|(ジェット|ローラー)?コースター|ライド|乗り?物|のりもの)名?)1?|乗った(もの|アトラクション)',
  count:
    '(ride)?count|times(ridden|rode)?|(number|no)?of(rides|times|laps)|laps?|qty|quantity|(乗車|体験|搭乗|利用|乗った)?回数|乗車数',
  wait: '(minutes|time)waited|(actual)?(wait(ed|ing)?|queue(d|ing)?|line|standby)(time)?(in)?(m|mins?|minutes|h|hrs?|hours|secs?|seconds)?|(実際?の?)?待ち?(時間)?分?|(並んだ|待った)時間分?',
  time: '(ride|boarding)?time(ofday)?|(乗車)?(時刻|時間)',
  seat: 'seat(position|row)?|座席(位置)?|席|乗車位置',
  note: 'notes?|comments?|memo|remarks?|メモ|備考|感想|コメント',
  ridden: 'ridden|done|乗車(済み?)?|乗った|済|チェック',
  year: 'year(ridden)?|(乗車)?年',
  month: 'month|月',
  day: 'day|日',
  genre: 'genre|ジャンル',
  entry: 'entry(time)?|入園(時刻|時間)?',
  timeZone: 'timezone|タイムゾーン',
  parkId: '(park|パーク)id',
  attractionId: '(attraction|アトラクション)id',
};

/** These count only where no other column has the role. */
const VAGUE: Headings = {
  date: 'timestamp|タイムスタンプ',
  wait: 'postedwait(time)?|表示待ち時間',
  attraction: 'name|credits?|coasters|attractions|名前|名称|機種名?',
  park: 'parks|location|place|venue|where|場所|施設名?|行き?先',
  count: 'rides|total(rides)?|合計|回',
  seat: 'row|列',
};

function lookUp(headings: Headings): (key: string) => Role | undefined {
  const patterns = ROLES.flatMap(role =>
    headings[role] ? { role, pattern: new RegExp(`^(${headings[role]})$`) } : [],
  );
  return key => patterns.find(({ pattern }) => pattern.test(key))?.role;
}

export const clearRole = lookUp(CLEAR);
export const vagueRole = lookUp(VAGUE);

/** Without a remark such as `(dd/mm)`, unless that is all there is. */
export function keyOfHeading(heading: string): string {
  return headerKey(heading.replace(/[(（[].*/s, '')) || headerKey(heading);
}

/** Dates under such a heading belong to the attraction or the file, not to a ride. */
export function isAboutOtherDates(heading: string): boolean {
  return /open|clos|buil|since|operat|creat|updat|modif|開|閉|終了|設置|製造|導入|更新|作成|オープン/.test(
    plain(heading),
  );
}

/** Ticks under such a heading say what was ridden, and not what is open or a favourite. */
export function isAboutRiding(heading: string): boolean {
  return /credit|status|rode|complete|check|[✓✔☑]|乗|制覇|体験|経験|状[況態]/.test(plain(heading));
}

/** A count under such a heading is not one day's. */
export function isAboutAllTime(heading: string): boolean {
  return /lifetime|all.?time|running|cumulative|通算|累計/.test(plain(heading));
}

export function isAboutOneRide(heading: string): boolean {
  return /first|last|初|最終|最後/.test(plain(heading));
}

/** What a bare number under a wait's heading is worth in minutes. */
export function minutesPerUnit(heading: string): number {
  const text = plain(heading).replace(/_/g, ' ');
  if (/\b(h|hrs?|hours)\b(?!:)|\(時間\)/.test(text)) {
    return 60;
  }
  return /\b(s|secs?|seconds)\b|秒/.test(text) ? 1 / 60 : 1;
}
