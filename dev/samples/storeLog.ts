import { chunk, keyBy } from 'es-toolkit';
import type { KeyValueStorage } from '../../mobile/src/device/keyValueStorage';
import { summaryOf } from '../../mobile/src/domain/progress/summary';
import type { Visit } from '../../mobile/src/domain/visits/visit';
import { BATCH_KEYS, Records } from '../../mobile/src/storage/records';
import { replaceSummary } from '../../mobile/src/storage/summaryRecords';
import { visitKey } from '../../mobile/src/storage/visitRecords';

/** Leaves an empty storage as it would be had the app logged these visits. */
export async function storeLog(storage: KeyValueStorage, visits: Visit[]): Promise<void> {
  const records = new Records(storage);
  for (const batch of chunk(visits, BATCH_KEYS)) {
    await records.write(keyBy(batch, visit => visitKey(visit.id)));
  }
  await replaceSummary(records, summaryOf(visits));
}
