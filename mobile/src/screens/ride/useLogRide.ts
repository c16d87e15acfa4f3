import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { showUndo } from '../../components/feedback/toast';
import type { RideInput } from '../../domain/visits/inputs';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** Adds a ride, and says so with an Undo. */
export function useLogRide(visit: Visit): (input: RideInput, rideId?: string) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { log, timeline } = useStores();

  return async (input, rideId = uuid()) => {
    const undo = await timeline.saveRide(visit.id, rideId, input);
    const saved = log.visit(visit.id);
    const lostItsWait =
      visit.queue &&
      !saved?.queue &&
      saved?.rides.at(-1)?.waitMin === null &&
      saved.status === 'active';
    const name = format.name(places.attraction(input.attractionId));
    showUndo(t(lostItsWait ? 'queue.tooLong' : 'rideForm.logged', { name }), undo);
  };
}
