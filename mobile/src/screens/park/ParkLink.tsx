import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import type { Park } from '../../domain/places/places';
import { useVisitCounts } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { useParkTexts } from './useParkTexts';

interface ParkLinkProps {
  park: Park;
  /** In place of the usual summary. */
  subtitle?: string;
}

/** A row that opens Park Detail. */
function ParkLink({ park, subtitle }: ParkLinkProps): ReactElement {
  const format = useFormat();
  const texts = useParkTexts();
  const navigation = useNavigation();
  const count = useVisitCounts()[park.id] ?? 0;
  return (
    <ListRow
      icon={park.closed ? 'map-marker-off-outline' : 'map-marker'}
      title={format.name(park)}
      subtitle={subtitle ?? texts.summary(park, count)}
      detail={count > 0 && <Icon name="check-circle" size={20} color="accent" />}
      onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
    />
  );
}

export default memo(ParkLink);
