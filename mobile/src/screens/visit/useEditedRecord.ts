import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** A form's record as it was when the form opened, and the id that every Save will write. */
export function useEditedRecord<T extends { id: string }>(
  records: T[],
  id?: string,
): { id: string; stored?: T; startNext: () => void } {
  const [edited, setEdited] = useState<{ id: string; stored?: T }>(() => ({
    id: id ?? uuid(),
    stored: records.find(record => record.id === id),
  }));
  return { ...edited, startNext: () => setEdited({ id: uuid() }) };
}
