import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import Icon from '../../components/Icon';
import DetailHeader from '../../components/layout/DetailHeader';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { earlierVisits } from '../../domain/progress/totals';
import { xpOfVisit } from '../../domain/progress/xp';
import { minutesWaited, rideCountOf } from '../../domain/visits/timeline';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { UNKNOWN } from '../../locales/format';
import { size, space } from '../../theme/tokens';
import ShareInvite from '../share/ShareInvite';
import VisitFields from './VisitFields';

interface VisitHeaderProps {
  visit: Visit;
}

export default function VisitHeader({ visit }: VisitHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const park = usePlaces().park(visit.parkId);
  const { entries } = useLedger();
  const earlier = useMemo(() => earlierVisits(entries, visit), [entries, visit]);
  const waited = minutesWaited(visit);

  const top = (
    <>
      <View style={styles.line}>
        <Text variant="section" color="secondary">
          {format.line(format.date(visit.date), t('visit.number', { number: earlier.length + 1 }))}
        </Text>
        {visit.isBackfilled && <Tag label={t('visit.backfilled')} />}
      </View>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
        style={styles.park}>
        <Text role="heading" variant="title" numberOfLines={3} style={styles.name}>
          {format.name(park)}
        </Text>
        <Icon name="chevron-right" color="secondary" />
      </Touchable>
      <VisitFields visit={visit} />
    </>
  );
  return (
    <DetailHeader top={top}>
      <View style={styles.line}>
        <Figure value={format.number(rideCountOf(visit))} label={t('visit.rides')} />
        <Figure
          value={waited === null ? UNKNOWN : format.hoursAndMinutes(waited)}
          label={t('visit.inLine')}
        />
        <Figure value={`+${format.number(xpOfVisit(visit, earlier))}`} label={t('visit.xp')} />
      </View>
      <ShareInvite visit={visit} />
      {visit.note !== '' && (
        <Card>
          <Text selectable>{visit.note}</Text>
        </Card>
      )}
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  park: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
