import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import type { Park } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';
import AttractionRow from '../attraction/AttractionRow';
import VisitStub from '../history/VisitStub';
import type { ParkRow } from './parkRows';
import PhotoLine from './PhotoLine';

interface ParkListItemProps {
  park: Park;
  row: ParkRow;
}

export default function ParkListItem({ park, row }: ParkListItemProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  switch (row.kind) {
    case 'shelf':
      return (
        <Section title={t(row.shelf === 'closed' ? 'common.closed' : `genres.${row.shelf}`)} />
      );
    case 'attraction':
      return <AttractionRow attraction={row.attraction} park={park} />;
    case 'year': {
      const visits = t('units.visits', { count: row.count });
      return <Section title={format.line(format.date(row.date, 'year'), visits)} />;
    }
    case 'visit':
      return <VisitStub entry={row.entry} showsPark={false} />;
    case 'day':
      return <Section title={format.date(row.date)} />;
    case 'photos':
      return <PhotoLine photos={row.photos} from={row.from} />;
  }
}
