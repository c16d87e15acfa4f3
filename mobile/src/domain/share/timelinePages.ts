import { chunk, sumBy } from 'es-toolkit';
import { timelineOf, type TimelineItem } from '../visits/timeline';
import type { Visit } from '../visits/visit';
import { wrap } from './fit';
import type { CardFormat } from './formats';

/** In poster units. */
export const TIMELINE = {
  room: { story: 418, square: 228 },
  record: 38,
  photos: 76,
  textWidth: 240,
  note: { size: 11, line: 15, gap: 8 },
} as const;

const LINES_TO_A_ROW = 5;

/** A record, or with no item the further lines of the note above it. */
export interface TimelineRow {
  item: TimelineItem | null;
  lines: string[];
  height: number;
}

function noteOf(item: TimelineItem): string {
  if (item.kind === 'note') {
    return item.note.text;
  }
  return item.kind === 'ride' ? item.ride.note : '';
}

function rowsOf(item: TimelineItem, showsNotes: boolean): TimelineRow[] {
  const { note, record, photos, textWidth } = TIMELINE;
  const parts = chunk(wrap(showsNotes ? noteOf(item) : '', textWidth / note.size), LINES_TO_A_ROW);
  const words = parts.map((lines, index) => ({
    item: null,
    lines,
    height: lines.length * note.line + (index === parts.length - 1 ? note.gap : 0),
  }));
  if (item.kind !== 'note') {
    return [{ item, lines: [], height: item.kind === 'photos' ? photos : record }, ...words];
  }
  return words.map((row, index) =>
    index === 0 ? { ...row, item, height: Math.max(record, row.height) } : row,
  );
}

function fill(rows: TimelineRow[], room: number): TimelineRow[][] {
  const pages: TimelineRow[][] = [[]];
  let used = 0;
  for (const row of rows) {
    if (used > 0 && used + row.height > room) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(row);
    used += row.height;
  }
  return pages;
}

/** The whole timeline on as few images as hold it, filled evenly so that the last is no stub. */
export function timelinePages(
  visit: Visit,
  format: CardFormat,
  showsNotes: boolean,
): TimelineRow[][] {
  const rows = timelineOf(visit).flatMap(item => rowsOf(item, showsNotes));
  const most = TIMELINE.room[format];
  const needed = fill(rows, most).length;
  let room = sumBy(rows, row => row.height) / needed;
  while (fill(rows, room).length > needed) {
    room = Math.min(most, room + TIMELINE.note.line);
  }
  return fill(rows, room);
}
