import { parseWholeNumber } from '../text';

// Readers of one cell's text. Each gives undefined for what it can't read.

const NOTHING = /^([-‐–—―ー?]*|n\/?a|none|null|unknown|不明|なし|未記録)$/;
const YES =
  /^([○◯〇◎●✓✔☑✅レxy]\ufe0f?|yes|true|done|ridden|rode|はい|(乗車|体験)?済み?|制覇|乗った)$/;
const NO =
  /^([×✕✗☐□❌n]|no|false|(not (yet )?|un)ridden|not yet|missed|(want( to ride)?|need)(ed)?|to (do|ride)|(wish|bucket) ?list|いいえ|まだ|未(乗車?|体験)?|乗りたい)$/;
/** A pass or a lane, which people write where the wait would be. */
const PASS =
  /^(dpa|fp\+?|pp|sp|ll|ep|(fast|flash|priority|express) ?(pass|lane|track)|lightning lane|express|single( rider)?|(ファスト|プライオリティ|スタンバイ|エクスプレス・?)パス|プレミアアクセス|シングル(ライダー)?|(絶叫)?優先券|整理券)$/;
const NO_WAIT = /^(walk[- ]?on|no (wait|queue|line)|待ち(時間)?(なし|無し)|即乗り)$/;
const DURATION =
  /^(?:(\d+(?:[.,]\d+)?) ?(?:時間|h|hrs?|hours?)\.?(半)?)? ?(?:(\d+) ?(?:分間?|m|mins?|minutes?|')?\.?)?$/;
const CLOCK =
  /^(午前|午後)? ?(\d{1,2})(?:[:.h]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?|時(?:(半)|([0-5]?\d)分?(?:\d+秒)?)?|(?= ?[ap]))(?: ?([ap])\.?m\.?)?$/;

export const MINUTES_PER_DAY = 24 * 60;

/** In one width and case, with single spaces. */
export function plain(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Blank, or a mark such as `-` or `?` that says as little. */
export function saysNothing(text: string): boolean {
  return NOTHING.test(plain(text));
}

/** A tick or a cross, or a word for one. */
export function isMark(text: string): boolean {
  return YES.test(plain(text)) || NO.test(plain(text));
}

export function isPass(text: string): boolean {
  return PASS.test(plain(text));
}

/** Also as a spreadsheet may format it: `3.0`, `3,0` or `3E+00`. */
function readNumber(text: string): number | undefined {
  const isDecimal = /^\d+([.,]\d+)?(e[+-]?\d+)?$/.test(text);
  return parseWholeNumber(text) ?? (isDecimal ? Number(text.replace(',', '.')) : undefined);
}

/** `3`, `３回`, `x3` or `3 times`. A tick and `3回目` are 1; a cross, and a cell that says nothing, 0. */
export function readCount(cell: string): number | undefined {
  const text = plain(cell);
  if (YES.test(text) || NO.test(text) || NOTHING.test(text)) {
    return Number(YES.test(text));
  }
  if (/^(\d+回目|初(回|乗車)?)$/.test(text)) {
    return 1;
  }
  const count = readNumber(text.replace(/^[x×] ?| ?([x×]|times?|rides?|laps?)$/, ''));
  return Number.isInteger(count) ? count : undefined;
}

/** Whole minutes, from `45`, `45分`, `1時間20分`, `1h 20m` or `1:20`. */
export function readWait(cell: string, minutesPerUnit = 1): number | null | undefined {
  const text = plain(cell);
  if (NOTHING.test(text) || NO_WAIT.test(text)) {
    return NO_WAIT.test(text) ? 0 : null;
  }
  const amount = text.replace(
    /^(約|[~<] ?|about |approx\.? )|(待ち|ほど|くらい|ぐらい|程度|以内|弱|強)$/g,
    '',
  );
  const bare = /\d$/.test(amount) ? readNumber(amount) : undefined;
  if (bare !== undefined) {
    return Math.round(bare * minutesPerUnit);
  }
  const [, hours, half, minutes] =
    DURATION.exec(amount.replace(/^(\d+):([0-5]\d)(:\d\d)?$/, '$1h$2')) ?? [];
  return (hours ?? minutes) === undefined
    ? undefined
    : Math.round((readNumber(hours ?? '0') ?? 0) * 60) + (half ? 30 : 0) + Number(minutes ?? 0);
}

/** Minutes since midnight, from `9:05`, `9時5分` or `2:30 PM`. `24:30` is the night that follows. */
export function readTime(cell: string): number | null | undefined {
  const text = plain(cell).replace(/(頃|ごろ)$/, '');
  if (NOTHING.test(text)) {
    return null;
  }
  if (/^0[.,](\d|\d{3,}|[27]5)$/.test(text)) {
    return Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  }
  const [, prefix, hourText, clockMinutes, half, spokenMinutes, suffix] = CLOCK.exec(text) ?? [];
  const hour = Number(hourText);
  const halfOfDay = prefix ?? suffix;
  if (!(hour <= (halfOfDay ? 12 : 47))) {
    return undefined;
  }
  const hours = halfOfDay ? (hour % 12) + (/午後|p/.test(halfOfDay) ? 12 : 0) : hour;
  return hours * 60 + (half ? 30 : Number(clockMinutes ?? spokenMinutes ?? 0));
}
