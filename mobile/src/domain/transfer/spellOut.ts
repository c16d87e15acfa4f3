import type { Pace, Row } from '@hanken/sheets';
import { compact, difference, memoize, uniq } from 'es-toolkit';
import { LIMITS } from '../visits/visit';
import type { Role } from './headings';
import { columnOf, columnsOf, isOurFile, SAMPLE, type Layout } from './layout';
import { splitCount, splitNames, splitPark, withoutMarks } from './mentions';
import type { Finder } from './names';
import { eachInSteps, STEP } from './pace';

const DITTOS = ['〃', '同上', '"', '↑', 'ditto'];
const TOTAL =
  /^((grand |sub)?totals?( credits| coasters| rides)?|sum|[合総小累]?計)[:：]? ?([\d,]+ ?[回基機種]*)?$/i;
const PUNCTUATION = /^[-–—―=_*`~.: ]*$/;

/** The header again, as on each page of a printed list, a rule, or a row of totals. */
function isFurniture({ cells }: Row, { hasHeader, columns }: Layout): boolean {
  return (
    (hasHeader && cells.every((cell, index) => cell === (columns[index]?.heading ?? ''))) ||
    cells.every(cell => PUNCTUATION.test(cell)) ||
    TOTAL.test(cells.find(Boolean) ?? '')
  );
}

function withoutDittos(cells: string[], above: string[]): string[] {
  return DITTOS.some(mark => cells.includes(mark))
    ? cells.map((cell, at) => (DITTOS.includes(cell) && above[at]) || cell)
    : cells;
}

interface Mention {
  name: string;
  park: string;
  count: string;
}

/** A comma or a bracket may be part of a name, so it divides only in a list that shows the habit. */
function cellReader(
  samples: string[],
  hasParks: boolean,
  finder: Finder,
): (cell: string) => Mention[] {
  const divided = (split: (text: string) => string[]): string[][] =>
    samples
      .filter(cell => cell.length <= LIMITS.note)
      .map(cell => split(withoutMarks(cell)))
      .filter(([, second]) => second)
      .slice(0, SAMPLE.values);
  const holdsSeveral = divided(splitNames).some(
    names => names.slice(0, SAMPLE.values).filter(finder.isAttraction).length > 1,
  );
  const withPark = (text: string): string[] => splitPark(text, finder.isPark);
  const holdsParks = !hasParks && divided(withPark).some(([, park]) => finder.isPark(park));

  function read(text: string): Mention {
    if (text.length > LIMITS.note || finder.isWholeName(text)) {
      return { name: text, park: '', count: '' };
    }
    const [rest, count] = splitCount(withoutMarks(text));
    const [name, park] = holdsParks ? withPark(rest) : [rest, ''];
    return { name, park, count };
  }
  const isList = (cell: string): boolean =>
    holdsSeveral && cell.length <= LIMITS.note && !finder.isWholeName(cell);
  return memoize((cell: string) => (isList(cell) ? splitNames(cell) : [cell]).map(read));
}

/**
 * Tells the rows that name the park of those under them. One that the catalog lacks shows by looking
 * as the known ones do: by the marks around it, or by the empty row above it.
 */
function headingTest({ body }: Layout, at: number, finder: Finder): (index: number) => boolean {
  const textOf = (index: number): string => body[index].cells[at] ?? '';
  const isPark = (index: number): boolean =>
    finder.isPark(withoutMarks(textOf(index))) && !finder.isAttraction(textOf(index));
  function looksOf(index: number): string[] {
    const marks = textOf(index)
      .replace(withoutMarks(textOf(index)), '')
      .replace(/\d/g, '');
    return compact([marks, body[index].number - body[index - 1]?.number > 1 && '\n']);
  }
  const top = [...body.slice(0, SAMPLE.rows).keys()];
  const parks = top.filter(isPark);
  // What stands right under a park is one of its rides.
  const rides = top.filter(index => parks.includes(index - 1) && !parks.includes(index));
  const looks = difference(parks.flatMap(looksOf), rides.flatMap(looksOf));
  return index =>
    parks.length > 0 && (looksOf(index).some(look => looks.includes(look)) || isPark(index));
}

/**
 * Rewrites a list with one attraction a row, and with each row's park and count in columns of their
 * own. Rows keep the numbers that they have in the file.
 */
export async function spellOut(written: Layout, finder: Finder, pace: Pace): Promise<Layout> {
  const added = (['park', 'count'] as const)
    .filter(role => columnOf(written, role) < 0)
    .map(role => ({ heading: '', samples: [], role, isGuess: false }));
  const layout: Layout = { ...written, columns: [...written.columns, ...added], body: [] };
  const [parkAt, countAt] = [columnOf(layout, 'park'), columnOf(layout, 'count')];
  const detailsAt = (['count', 'wait'] as Role[]).flatMap(role => columnsOf(written, role));
  const namesAt = columnsOf(written, 'attraction');
  const width = written.columns.length;

  const hasParks = columnOf(written, 'park') >= 0;
  const headings = namesAt.map(at => written.columns[at].heading);
  const columnParks = !hasParks && headings.some(finder.isPark) ? headings : [];
  const samples = written.body.slice(0, SAMPLE.rows).map(({ cells }) => cells[namesAt[0]]);
  const readCell = cellReader(uniq(compact(samples)), hasParks, finder);
  const isHeading = hasParks ? () => false : headingTest(written, namesAt[0], finder);

  let [above, headedPark]: [string[], string] = [[], ''];
  function mentionsIn(cells: string[], index: number): Mention[] {
    if (cells[namesAt[0]] && isHeading(index)) {
      headedPark = withoutMarks(cells[namesAt[0]]);
      return compact(cells).length > 1 ? [{ name: '', park: headedPark, count: '' }] : [];
    }
    const mentions = namesAt.flatMap((at, nth) =>
      (cells[at] ? readCell(cells[at]) : []).map(({ name, park, count }) => ({
        name,
        park: park || columnParks[nth] || headedPark,
        count,
      })),
    );
    // One count or wait beside several attractions could be that of each, or of all.
    const isUnclear = mentions.length > 1 && detailsAt.some(at => cells[at]);
    return mentions.length > 0 && !isUnclear
      ? mentions
      : [{ name: compact(namesAt.map(at => cells[at])).join(', '), park: '', count: '' }];
  }

  const isOurs = isOurFile(written);
  await eachInSteps(written.body, STEP.rows, pace, (row, index) => {
    if (isFurniture(row, written)) {
      return;
    }
    // The app's own file writes everything out, so a ditto mark there is someone's note.
    if (isOurs) {
      layout.body.push(row);
      return;
    }
    above = withoutDittos(row.cells, above);
    for (const { name, park, count } of mentionsIn(above, index)) {
      const cells = above.slice(0, width);
      namesAt.forEach((at, nth) => (cells[at] = nth === 0 ? name : ''));
      cells[parkAt] ||= park;
      cells[countAt] ||= count;
      layout.body.push({ number: row.number, cells });
    }
  });
  return isOurs ? { ...written, body: layout.body } : layout;
}
