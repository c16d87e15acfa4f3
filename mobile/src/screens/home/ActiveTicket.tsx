import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Surface from '../../components/Surface';
import TearLine from '../../components/TearLine';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { radius, space } from '../../theme/tokens';
import QuickActions from '../visit/QuickActions';
import DaySoFar from './DaySoFar';
import ElapsedTime from './ElapsedTime';
import { useActive } from './useActive';

interface ActiveTicketProps {
  visit: Pick<Visit, 'id' | 'parkId' | 'entryAt'>;
}

export default function ActiveTicket({ visit }: ActiveTicketProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const park = format.name(usePlaces().park(visit.parkId));
  const number = useActive((_, tally) => tally.visits);

  return (
    <Surface tone="light" style={styles.ticket}>
      <Touchable
        accessibilityHint={t('home.openVisit')}
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        style={styles.face}>
        <View style={styles.status}>
          <Icon name="circle" size={10} color="accent" />
          <Text variant="section" color="accent" style={styles.statusText}>
            {t('home.inThePark', { number })}
          </Text>
          <Icon name="chevron-right" color="secondary" />
        </View>
        <Text variant="headline" numberOfLines={2}>
          {park}
        </Text>
        <ElapsedTime since={visit.entryAt} />
        <DaySoFar />
      </Touchable>
      <TearLine />
      <View style={styles.stub}>
        <QuickActions visitId={visit.id} entryAt={visit.entryAt} isActive />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.sheet },
  face: { gap: 2, paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
  stub: { paddingHorizontal: space.sm, paddingTop: 6, paddingBottom: space.lg },
});
