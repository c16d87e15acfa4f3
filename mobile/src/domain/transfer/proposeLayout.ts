import type { Row, Sheet } from '@hanken/sheets';
import { compact, range, uniq } from 'es-toolkit';
import { isMark, readCount, readTime, readWait, saysNothing } from './cells';
import { isDay, readDate } from './dates';
import { findKnownHeader, findOtherHeader, findParkHeader } from './findHeader';
import {
  clearRole,
  isAboutAllTime,
  isAboutOneRide,
  isAboutOtherDates,
  isAboutRiding,
  keyOfHeading,
  vagueRole,
  type Role,
} from './headings';
import {
  columnOf,
  isOurFile,
  listsRides,
  SAMPLE,
  withRole,
  type Column,
  type Layout,
} from './layout';
import type { Finder } from './names';

/** Fewer counts than this may climb by chance. */
const SHORTEST_TOTAL = 4;

const isTime = (cell: string): boolean => typeof readTime(cell) === 'number';
const isCount = (cell: string): boolean => readCount(cell) !== undefined;

function mostly({ samples }: Column, test: (cell: string) => boolean): boolean {
  return samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
}

/** Each row has the next number, up or down: a rank, a row number or a running total. */
function isNumbering(body: Row[], index: number, fewestRows = 2): boolean {
  const numbers = compact(body.slice(0, SAMPLE.values).map(({ cells }) => cells[index])).map(
    Number,
  );
  const steps = numbers.slice(1).map((number, at) => number - numbers[at]);
  return numbers.length >= fewestRows && [1, -1].some(one => steps.every(step => step === one));
}

/** Whether the values rule out a role that the heading names, as under `Coaster #`. */
function belies(column: Column, role: Role | undefined): boolean {
  const all = (test: (cell: string) => boolean): boolean =>
    column.samples.length > 0 && column.samples.every(test);
  switch (role) {
    case 'date':
      return isAboutOtherDates(column.heading);
    case 'park':
    case 'attraction':
      return /[#＃№]/.test(column.heading) && all(isCount);
    case 'time':
      // A ride's length, such as 2:20, is no time of day.
      return (
        all(cell => /^[0-4][:分]/.test(cell) && /ride|時間/i.test(column.heading)) ||
        (column.samples.length > 0 && !mostly(column, isTime))
      );
    default:
      return false;
  }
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
  if ((role === 'day' || role === 'ridden' || role === 'time') && mostly(column, isDay)) {
    return 'date';
  }
  if (belies(column, role)) {
    return undefined;
  }
  return role ?? (isTally(column) ? 'tally' : undefined);
}

function isChecklist(column: Column): boolean {
  const hasCross = column.samples.some(cell => readCount(cell) === 0);
  return mostly(column, isMark) && (column.heading ? isAboutRiding(column.heading) : hasCross);
}

type Sign = (column: Column, index: number) => boolean;

/** How to tell each role from values alone. Bare numbers say too little under a heading. */
function signsOfRoles({ isPark, isAttraction }: Finder, body: Row[]): [Role, Sign][] {
  const isUnlabelled: Sign = (column, index) => column.heading === '' && !isNumbering(body, index);
  return [
    [
      'date',
      column =>
        !isAboutOtherDates(column.heading) &&
        mostly(column, cell => isDay(cell) && (column.heading === '' || !isCount(cell))),
    ],
    ['park', column => mostly(column, isPark)],
    ['attraction', column => mostly(column, isAttraction)],
    ['ridden', isChecklist],
    [
      'time',
      (column, index) =>
        isUnlabelled(column, index) && mostly(column, cell => /[:時]/.test(cell) && isTime(cell)),
    ],
    [
      'count',
      (column, index) =>
        isUnlabelled(column, index) &&
        mostly(column, cell => !cell.endsWith('分') && [1, 2, 3, 4].includes(readCount(cell) ?? 0)),
    ],
    [
      'wait',
      (column, index) =>
        isUnlabelled(column, index) &&
        mostly(column, cell => /^\d{0,2}[05]$/.test(`${readWait(cell)}`)),
    ],
  ];
}

/** `Ride 2` and `Ride 3` go with `Ride 1`, as do the unheaded cells that a day's rides run on into. */
function addFurtherAttractions({ columns, body }: Layout, first: number, finder: Finder): void {
  const { heading } = columns[first];
  const unnumbered = (text: string): string => keyOfHeading(text).replace(/\d+(st|nd|rd|th)?/, '');
  const isRagged = (index: number): boolean =>
    body.slice(0, SAMPLE.rows).some(({ cells }) => cells[first] && !cells[index]);
  const rest = columns.slice(first + 1);
  const runsOn =
    rest.length > 0 &&
    rest.every(column => !column.heading && !column.role) &&
    isRagged(columns.length - 1) &&
    mostly(rest[0], finder.isAttraction);
  for (const column of rest.filter(({ role }) => !role)) {
    const isNumbered =
      /\d/.test(keyOfHeading(column.heading)) && unnumbered(column.heading) === unnumbered(heading);
    if (isNumbered || runsOn) {
      column.role = 'attraction';
      column.isGuess = runsOn;
    }
  }
}

/** Beside the date of a first or last ride, a count is a lifetime's. One that only climbs is a total. */
function countsAllTime(layout: Layout): boolean {
  const headingOf = (role: Role): string => layout.columns[columnOf(layout, role)]?.heading ?? '';
  return (
    isAboutOneRide(headingOf('date')) ||
    isAboutAllTime(headingOf('count')) ||
    (!isOurFile(layout) && isNumbering(layout.body, columnOf(layout, 'count'), SHORTEST_TOTAL))
  );
}

/** Finds the header, if there is one, and proposes what each column is. */
export function proposeLayout({ rows, epoch }: Sheet, finder: Finder): Layout {
  const known = findKnownHeader(rows);
  const byPark = known ? null : findParkHeader(rows, finder);
  const { header, body } = known ??
    byPark ??
    findOtherHeader(rows, finder) ?? { header: null, body: rows };
  const top = body.slice(0, SAMPLE.rows);
  const width = Math.max(header?.cells.length ?? 0, ...top.map(({ cells }) => cells.length));
  const columns = range(width).map((index): Column => ({
    heading: header?.cells[index] ?? '',
    samples: uniq(compact(top.map(({ cells }) => cells[index])))
      .slice(0, SAMPLE.values)
      .filter(cell => !saysNothing(cell)),
    role: byPark && header?.cells[index] ? 'attraction' : null,
    isGuess: false,
  }));
  const layout = { hasHeader: header !== null, columns, body, epoch };
  if (byPark) {
    return layout;
  }

  const isFree = (role: Role): boolean => !columns.some(column => column.role === role);
  function assign(roleOf: (column: Column) => Role | undefined): void {
    for (const column of columns.filter(({ role }) => !role)) {
      const role = roleOf(column);
      column.role = role && (role === 'tally' || isFree(role)) ? role : null;
    }
  }

  assign(roleByHeading);
  for (const [role, shows] of signsOfRoles(finder, body)) {
    const isWanted =
      isFree(role) && (!header || ['date', 'park', 'attraction', 'ridden'].includes(role));
    const column =
      isWanted &&
      columns.slice(0, SAMPLE.columns).find((other, index) => !other.role && shows(other, index));
    if (column) {
      column.role = role;
      column.isGuess = column.heading === '';
    }
  }
  assign(column => {
    const role = vagueRole(keyOfHeading(column.heading));
    const isRowNumber = role === 'seat' && isNumbering(body, columns.indexOf(column));
    return isRowNumber || belies(column, role) ? undefined : role;
  });
  // Among parks that head their rides, or names that the catalog lacks, few may be known.
  const mixed =
    !listsRides(layout) &&
    columns
      .slice(0, SAMPLE.columns)
      .find(
        ({ role, isGuess, samples }) => (!role || isGuess) && samples.some(finder.isAttraction),
      );
  if (mixed) {
    mixed.role = 'attraction';
    mixed.isGuess = true;
  }
  if (!isFree('attraction')) {
    addFurtherAttractions(layout, columnOf(layout, 'attraction'), finder);
  }
  return countsAllTime(layout) ? withRole(layout, columnOf(layout, 'count'), null) : layout;
}
