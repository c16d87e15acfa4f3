import { isEqual } from 'es-toolkit';

interface Union<T> {
  /** The phone's items, then those that only the backup has. The same array if there are none. */
  items: T[];
  differing: { phone: T; backup: T }[];
}

export function mergeById<T extends { id: string }>(onPhone: T[], inBackup: T[]): Union<T> {
  const known = new Map(onPhone.map(item => [item.id, item]));
  const added: T[] = [];
  const differing: Union<T>['differing'] = [];
  for (const backup of inBackup) {
    const phone = known.get(backup.id);
    if (!phone) {
      known.set(backup.id, backup);
      added.push(backup);
    } else if (!isEqual(phone, backup)) {
      differing.push({ phone, backup });
    }
  }
  return { items: added.length > 0 ? [...onPhone, ...added] : onPhone, differing };
}
