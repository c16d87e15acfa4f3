import { splitAtHeader, type Row, type Sheet, type Table } from '@hanken/sheets';
import { compact, range, uniq } from 'es-toolkit';
import { readCount, readTime, readWait, saysNothing } from './cells';
import { readDate, splitStamp } from './dates';
import {
  clearRole,
  isAboutOneRide,
  isAboutOtherDates,
  keyOfHeading,
  vagueRole,
  type Role,
} from './headings';
import { isNamed, splitSuffix, type Finder } from './names';

export interface Column {
  heading: string;
  /** Its first different values. */
  samples: string[];
  /** Null for a column that is not read. */
  role: Role | null;
  /** Its heading did not say, so the role was told from its values. */
  isGuess: boolean;
}

export interface Layout extends Pick<Sheet, 'epoch'> {
  hasHeader: boolean;
  columns: Column[];
  body: Row[];
}

const SAMPLE = { rows: 200, values: 12, columns: 30 };

const isDay = (cell: string): boolean => typeof readDate(splitStamp(cell).day) !== 'string';
const isTime = (cell: string): boolean => typeof readTime(cell) === 'number';
const isCount = (cell: string): boolean => readCount(cell) !== undefined;

function mostly({ samples }: Column, test: (cell: string) => boolean): boolean {
  return samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

/** 1, 2, 3 and so on: a rank or a row number. */
function isNumbering({ samples }: Column): boolean {
  return samples.length > 1 && samples.every((cell, index) => Number(cell) === index + 1);
}

function isTally(column: Column): boolean {
  const { heading, samples } = column;
  return (
    /[\d０-９]/.test(heading) &&
    readDate(heading) !== 'badDate' &&
    (samples.length === 0 || mostly(column, isCount))
  );
}

function roleByHeading(column: Column): Role | undefined {
  const role = clearRole(keyOfHeading(column.heading));
  if (role === 'date' && isAboutOtherDates(column.heading)) {
    return undefined;
  }
  if ((role === 'day' || role === 'ridden' || role === 'time') && mostly(column, isDay)) {
    return 'date';
  }
  if (role === 'time' && column.samples.length > 0 && !mostly(column, isTime)) {
    return undefined;
  }
  return role ?? (isTally(column) ? 'tally' : undefined);
}

function nameTests(finder: Finder): Record<'isPark' | 'isAttraction', (cell: string) => boolean> {
  const isWord = (cell: string): boolean => !isCount(cell) && !isTime(cell);
  return {
    isPark: cell => isWord(cell) && finder.park(cell).candidates.some(park => isNamed(park, cell)),
    isAttraction: cell =>
      isWord(cell) &&
      finder.attraction(cell, null).candidates.some(ride => isNamed(ride, splitSuffix(cell)[0])),
  };
}

/** How to tell each role from values alone. Bare numbers say too little under a heading. */
function signsOfRoles(finder: Finder, body: Row[]): [Role, (column: Column) => boolean][] {
  const isUnlabelled = (column: Column): boolean =>
    column.heading === '' &&
    !(isNumbering(column) && column.samples.length === Math.min(body.length, SAMPLE.values));
  const { isPark, isAttraction } = nameTests(finder);
  return [
    [
      'date',
      column =>
        !isAboutOtherDates(column.heading) &&
        mostly(column, cell => isDay(cell) && (column.heading === '' || !isCount(cell))),
    ],
    ['park', column => mostly(column, isPark)],
    ['attraction', column => mostly(column, isAttraction)],
    [
      'time',
      column => isUnlabelled(column) && mostly(column, cell => /[:時]/.test(cell) && isTime(cell)),
    ],
    [
      'count',
      column =>
        isUnlabelled(column) &&
        mostly(column, cell => !cell.endsWith('分') && [1, 2, 3, 4].includes(readCount(cell) ?? 0)),
    ],
    [
      'wait',
      column =>
        isUnlabelled(column) && mostly(column, cell => /^\d{0,2}[05]$/.test(`${readWait(cell)}`)),
    ],
  ];
}

const filled = ({ cells }: Row): number => compact(cells).length;

function findKnownHeader(rows: Row[]): Table | null {
  const table = splitAtHeader(rows, key => Boolean(clearRole(key) ?? vagueRole(key)));
  if (!table) {
    return null;
  }
  // A lone heading may be a title or a word in a row of data, unless it stands as a header would.
  const { header, body } = table;
  const known = header.cells.map(keyOfHeading).map(key => clearRole(key) ?? vagueRole(key));
  const isHeader =
    compact(known).length > 1 ||
    (!known.includes('ridden') &&
      rows.slice(0, rows.indexOf(header)).every(row => filled(row) < Math.max(2, filled(header))) &&
      (filled(header) > 1 || filled(body[0] ?? header) === 1));
  return isHeader ? table : null;
}

/** A header in any other words shows by standing, as words alone, over dates or numbers. */
function findOtherHeader(rows: Row[], finder: Finder): Table | null {
  const at = rows.findIndex(row => filled(row) > 1);
  const isFigure = (cell = ''): boolean => /^\d/.test(cell);
  const { isPark, isAttraction } = nameTests(finder);
  const isHeader =
    at >= 0 &&
    !rows[at].cells.some(
      cell => isFigure(cell) || isDay(cell) || isPark(cell) || isAttraction(cell),
    ) &&
    rows[at].cells.some((cell, index) => cell && isFigure(rows[at + 1]?.cells[index]));
  return isHeader ? { header: rows[at], body: rows.slice(at + 1) } : null;
}

/** Finds the header, if there is one, and proposes what each column is. */
export function proposeLayout({ rows, epoch }: Sheet, finder: Finder): Layout {
  const { header, body } = findKnownHeader(rows) ??
    findOtherHeader(rows, finder) ?? { header: null, body: rows };
  const top = body.slice(0, SAMPLE.rows);
  const width = Math.max(header?.cells.length ?? 0, ...top.map(({ cells }) => cells.length));
  const columns = range(width).map((index): Column => ({
    heading: header?.cells[index] ?? '',
    samples: uniq(compact(top.map(({ cells }) => cells[index])))
      .slice(0, SAMPLE.values)
      .filter(cell => !saysNothing(cell)),
    role: null,
    isGuess: false,
  }));

  const isFree = (role: Role): boolean => !columns.some(column => column.role === role);
  function assign(roleOf: (column: Column) => Role | undefined): void {
    for (const column of columns.filter(({ role }) => !role)) {
      const role = roleOf(column);
      column.role = role && (role === 'tally' || isFree(role)) ? role : null;
    }
  }

  assign(roleByHeading);
  for (const [role, shows] of signsOfRoles(finder, body)) {
    const isWanted = isFree(role) && (!header || ['date', 'park', 'attraction'].includes(role));
    const column =
      isWanted && columns.slice(0, SAMPLE.columns).find(other => !other.role && shows(other));
    if (column) {
      column.role = role;
      column.isGuess = column.heading === '';
    }
  }
  assign(column => {
    const role = vagueRole(keyOfHeading(column.heading));
    return role === 'seat' && isNumbering(column) ? undefined : role;
  });
  const layout = { hasHeader: header !== null, columns, body, epoch };
  // Beside the date of a first or last ride, a count is a lifetime's and not that day's.
  return isAboutOneRide(columns[columnOf(layout, 'date')]?.heading ?? '')
    ? withRole(layout, columnOf(layout, 'count'), null)
    : layout;
}

/** The user's correction. Only tallies can share a role, so any other leaves its old column. */
export function withRole(layout: Layout, index: number, role: Role | null): Layout {
  const columns = layout.columns.map((column, at) => {
    if (at === index) {
      return { ...column, role, isGuess: false };
    }
    return column.role === role && role !== 'tally' ? { ...column, role: null } : column;
  });
  return { ...layout, columns };
}

/** -1 when no column has the role. */
export function columnOf({ columns }: Layout, role: Role): number {
  return columns.findIndex(column => column.role === role);
}

export function listsRides(layout: Layout): boolean {
  return columnOf(layout, 'attraction') >= 0 || columnOf(layout, 'attractionId') >= 0;
}
