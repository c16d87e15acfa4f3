import type { OwnEntries } from '../places/ownEntries';
import type { RecordKind, RecordsByKind } from '../visits/records';
import type { Visit } from '../visits/visit';
import type { PortableSettings } from './format';

export const VISIT_FIELDS = [
  'parkId',
  'entryAt',
  'exitAt',
  'weather',
  'companions',
  'note',
] as const;
export type VisitField = (typeof VISIT_FIELDS)[number];

type Sides<T> = { phone: T; backup: T };

export type RecordConflict<K extends RecordKind = RecordKind> = {
  [Kind in K]: { kind: Kind; visit: Visit } & Sides<RecordsByKind[Kind]>;
}[K];

/** Something that the phone and a backup both hold, differently. The phone's always stays. */
export type Conflict =
  | RecordConflict
  | ({ kind: 'visit'; field: VisitField; visit: Visit } & Sides<Visit>)
  | ({ kind: 'setting'; field: keyof PortableSettings } & Sides<PortableSettings>)
  | ({ kind: 'ownEntry' } & Sides<OwnEntries['parks' | 'attractions'][number]>);

export interface Merged<T> {
  /** The phone's own object when the backup adds nothing to it. */
  merged: T;
  conflicts: Conflict[];
}
