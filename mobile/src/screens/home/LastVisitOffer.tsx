import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { MINUTE } from '../../domain/time';
import { canResume, closedItselfToday } from '../../domain/visits/lifecycle';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces, useVisit } from '../../hooks/useLog';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';

interface LastVisitOfferProps {
  visitId: string;
}

/** The ways back into a day that ended too soon: by a mistaken check-out, or at 04:00. */
export default function LastVisitOffer({ visitId }: LastVisitOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { visits } = useStores();
  const places = usePlaces();
  const visit = useVisit(visitId);
  const now = useNow(MINUTE);
  if (!visit) {
    return null;
  }
  const park = format.name(places.park(visit.parkId));
  if (closedItselfToday(visit, now)) {
    return (
      <ListRow
        icon="weather-night"
        highlight="accent"
        title={t('home.stillHere')}
        subtitle={t('home.stillHereHint', { park })}
        onPress={() => visits.stayOn(visitId)}
      />
    );
  }
  return canResume(visit, now) ? (
    <ListRow
      icon="undo-variant"
      title={t('visit.undoCheckOut')}
      subtitle={t('home.checkedOutOf', { park })}
      onPress={() => visits.undoCheckOut(visitId)}
    />
  ) : null;
}
