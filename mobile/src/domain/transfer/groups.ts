import type { Row } from '@hanken/sheets';
import type { Resolution } from './nameResolver';
import type { FillDown } from './rideList';

const DITTOS = ['〃', '同上', '"', '↑', 'ditto'];

/** The row with each ditto mark replaced by the cell above it. */
export function withoutDittos(row: Row, above: Row | undefined): Row {
  if (!above || !DITTOS.some(mark => row.cells.includes(mark))) {
    return row;
  }
  const cells = row.cells.map((cell, at) => (DITTOS.includes(cell) && above.cells[at]) || cell);
  return { ...row, cells };
}

/** What a row itself says. */
export interface Written {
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

  constructor(private readonly fillDown: FillDown) {}

  enter(row: Row, { date, park, hasRide }: Written): void {
    if (park) {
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
