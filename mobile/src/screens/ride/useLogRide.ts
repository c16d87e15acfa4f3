import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { showUndo } from '../../components/feedback/toast';
import type { RideInput } from '../../domain/visits/inputs';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** Adds a ride, and says so with an Undo. */
export function useLogRide(visitId: string): (input: RideInput, rideId?: string) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { log, timeline } = useStores();

  return useCallback(
    async (input, rideId = uuid()) => {
      const queue = log.visit(visitId)?.queue;
      const undo = await timeline.saveRide(visitId, rideId, input);
      const saved = log.visit(visitId);
      const lostItsWait =
        queue && saved?.status === 'active' && !saved.queue && saved.rides.at(-1)?.waitMin === null;
      const name = format.name(places.attraction(input.attractionId));
      showUndo(t(lostItsWait ? 'queue.tooLong' : 'rideForm.logged', { name }), undo);
    },
    [t, format, places, log, timeline, visitId],
  );
}
