import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import type { ParkPage } from './parkRows';

interface EmptyPageProps {
  page: ParkPage;
  isClosed: boolean;
}

export default function EmptyPage({ page, isClosed }: EmptyPageProps): ReactElement {
  const { t } = useTranslation();
  switch (page) {
    case 'attractions':
      return (
        <EmptyState
          icon="trophy-outline"
          title={t('park.allRidden')}
          hint={t('park.allRiddenHint')}
        />
      );
    case 'visits':
      return (
        <EmptyState
          icon="ticket-confirmation-outline"
          title={t('park.noVisits')}
          hint={t(isClosed ? 'park.noVisitsClosedHint' : 'park.noVisitsHint')}
        />
      );
    case 'photos':
      return (
        <EmptyState icon="image-outline" title={t('park.noPhotos')} hint={t('park.noPhotosHint')} />
      );
  }
}
