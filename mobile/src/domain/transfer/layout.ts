import type { Row, Sheet } from '@hanken/sheets';
import type { Role } from './headings';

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

/** How much of a list is looked at to tell its habits. */
export const SAMPLE = { rows: 200, values: 12, columns: 30 };

/** The user's correction. A role leaves its old column, unless it is one that columns share. */
export function withRole(layout: Layout, index: number, role: Role | null): Layout {
  const isShared = role === 'tally' || (role !== null && columnsOf(layout, role).length > 1);
  const columns = layout.columns.map((column, at) => {
    if (at === index) {
      return { ...column, role, isGuess: false };
    }
    return column.role === role && !isShared ? { ...column, role: null } : column;
  });
  return { ...layout, columns };
}

/** -1 when no column has the role. */
export function columnOf({ columns }: Layout, role: Role): number {
  return columns.findIndex(column => column.role === role);
}

export function columnsOf({ columns }: Layout, role: Role): number[] {
  return columns.flatMap((column, index) => (column.role === role ? index : []));
}

/** Whether it is the app's own rides file. */
export function isOurFile(layout: Layout): boolean {
  return columnOf(layout, 'attractionId') >= 0;
}

export function listsRides(layout: Layout): boolean {
  return columnOf(layout, 'attraction') >= 0 || isOurFile(layout);
}
