import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import Icon from '../../components/Icon';
import Surface from '../../components/Surface';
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
import { radius, size, space } from '../../theme/tokens';
import ShareInvite from '../share/ShareInvite';
import VisitFields from './VisitFields';

interface VisitHeaderProps {
  visit: Visit;
}

/** The black top of Visit Detail, and the start of the white sheet that rises over it. */
export default function VisitHeader({ visit }: VisitHeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const park = usePlaces().park(visit.parkId);
  const { entries } = useLedger();
  const earlier = useMemo(() => earlierVisits(entries, visit), [entries, visit]);
  const waited = minutesWaited(visit);

  return (
    <Surface tone="dark">
      <View style={styles.top}>
        <View style={styles.line}>
          <Text variant="section" color="secondary">
            {format.line(
              format.date(visit.date),
              t('visit.number', { number: earlier.length + 1 }),
            )}
          </Text>
          {visit.isBackfilled && <Tag label={t('visit.backfilled')} />}
        </View>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
          style={styles.park}>
          <Text role="heading" variant="title" style={styles.name}>
            {format.name(park)}
          </Text>
          <Icon name="chevron-right" color="secondary" />
        </Touchable>
        <VisitFields visit={visit} />
      </View>
      <Surface tone="light" style={styles.sheet}>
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
      </Surface>
    </Surface>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  park: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  // The overlap hides the seam that a fractional height would leave.
  sheet: {
    gap: space.lg,
    padding: space.gutter,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
