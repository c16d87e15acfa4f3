import { v4 as uuid } from 'uuid';
import { pastVisit, type PastVisitInput } from '../../domain/pro/pastVisit';
import type { CoreStores } from '../coreStores';

/** The form makes the visit's id, so that pressing Save twice adds one visit. */
export type AddPastVisit = (id: string, parkId: string, input: PastVisitInput) => Promise<void>;

export function createAddPastVisit({ log, catalog }: CoreStores): AddPastVisit {
  return (id, parkId, input) =>
    log.edit([], now => {
      const park = catalog.getState().places.park(parkId);
      return log.visit(id) ? [] : [{ before: null, after: pastVisit(id, park, input, now, uuid) }];
    });
}
