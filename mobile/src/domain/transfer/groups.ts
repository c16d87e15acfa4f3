import type { Row } from '@hanken/sheets';
import { sumBy } from 'es-toolkit';
import { isAboutOneRide, keyOfHeading } from './headings';
import { columnOf, isOurFile, SAMPLE, type Layout } from './layout';
import type { Resolution } from './nameResolver';
import type { FillDown } from './rideList';

/**
 * Whether a list repeats a column's value on the next row of a day more often than it leaves it
 * blank. A blank then means that the value is unknown.
 */
export function writesOut(layout: Layout, role: 'date' | 'park'): boolean {
  const [at, dateAt] = [columnOf(layout, role), columnOf(layout, 'date')];
  const rows = layout.body.slice(0, SAMPLE.rows).map(({ cells }) => cells);
  const lead = sumBy(rows.slice(1), (cells, index) => {
    const above = rows[index];
    const isSameDay = !cells[dateAt] || cells[dateAt] === above[dateAt];
    return above[at] && isSameDay ? Number(cells[at] === above[at]) - Number(!cells[at]) : 0;
  });
  return lead > 0;
}

/** A diary's rows share their day. Those of a ranking or a list of credits stand alone. */
export function usualFillDown(layout: Layout): FillDown {
  const { columns, body } = layout;
  const [dateAt, parkAt] = [columnOf(layout, 'date'), columnOf(layout, 'park')];
  const isRanking = columns.some(({ heading }) =>
    /^(rank(ing)?|順位|ランク|ランキング)$/.test(keyOfHeading(heading)),
  );
  const listsCredits =
    isAboutOneRide(columns[dateAt]?.heading ?? '') ||
    (columnOf(layout, 'attraction') < dateAt &&
      body.slice(0, SAMPLE.rows).every(({ cells }) => cells[parkAt]));
  return isRanking || listsCredits || isOurFile(layout) || writesOut(layout, 'date')
    ? 'never'
    : 'samePark';
}

/** What a row itself says. */
interface Written {
  date: string;
  park: Resolution | null;
  hasRide: boolean;
}

/** Follows a list down its rows, where a date or a park is written only at the top of its group. */
export class Groups {
  /** What holds for the current row. */
  park: Resolution | null = null;
  date = '';
  /** The dates that have stood above a blank one. */
  readonly datesOverBlanks = new Set<string>();
  /** The rows with no attraction that have lent nothing to a ride under them. */
  readonly idleRows = new Set<Row>();
  private dateRow: Row | null = null;
  private parkRow: Row | null = null;
  /** A date with a row to itself heads every park under it. */
  private isDateAlone = false;
  private parkOfDate: unknown = null;

  constructor(
    private readonly fillDown: FillDown,
    private readonly fillsPark: boolean,
  ) {}

  enter(row: Row, { date, park, hasRide }: Written): void {
    if (park || (hasRide && !this.fillsPark)) {
      this.park = park;
      this.parkRow = row;
    }
    if (date) {
      this.date = date;
      this.dateRow = row;
      this.isDateAlone = !hasRide && !park;
      this.parkOfDate = null;
    } else if (this.date) {
      this.datesOverBlanks.add(this.date);
      this.date = this.fillDown === 'never' ? '' : this.date;
    }
    if (this.park) {
      this.arriveAt(this.park.outcome);
    }
    if (!hasRide) {
      this.idleRows.add(row);
    } else if (this.idleRows.size > 0) {
      [this.parkRow, this.date && this.dateRow].forEach(head => head && this.idleRows.delete(head));
    }
  }

  /** The current row's park, which in a list without parks only its attraction tells. */
  arriveAt(park: unknown): void {
    this.parkOfDate ??= park;
    if (this.fillDown === 'samePark' && !this.isDateAlone && park !== this.parkOfDate) {
      this.date = '';
    }
  }
}
