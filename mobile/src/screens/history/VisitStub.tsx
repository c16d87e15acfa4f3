import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { WEATHER_ICONS } from '../../components/icons';
import TearLine from '../../components/TearLine';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { VisitEntry } from '../../domain/progress/ledger';
import { minutesInPark, rideCountOf } from '../../domain/visits/timeline';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces, useVisit } from '../../hooks/useLog';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

interface VisitStubProps {
  entry: VisitEntry;
  showsYear?: boolean;
  /** False in a list of one park's visits, where the entry time heads the stub. */
  showsPark?: boolean;
}

/** A past visit as a ticket stub. The date and park show at once, the rest when the visit is read. */
function VisitStub({ entry, showsYear, showsPark = true }: VisitStubProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const palette = usePalette();
  const visit = useVisit(entry.id);
  const name = format.name(usePlaces().park(entry.parkId));

  function describe(day: Visit): string {
    const minutes = minutesInPark(day);
    const withoutExit = t(day.status === 'active' ? 'visit.inProgress' : 'visit.exitNotRecorded');
    return format.line(
      t('units.rides', { count: rideCountOf(day) }),
      day.meals.length > 0 && t('units.meals', { count: day.meals.length }),
      minutes === null ? withoutExit : format.duration(minutes),
    );
  }

  const times = visit
    ? t('history.entered', { time: format.time(visit.entryAt, visit.timeZone) })
    : ' ';
  const summary = visit ? describe(visit) : ' ';
  return (
    <Touchable
      accessibilityHint={format.date(entry.date)}
      onPress={() => navigation.navigate('VisitDetail', { visitId: entry.id })}
      style={[styles.stub, { backgroundColor: palette.card }]}>
      <View style={styles.date}>
        <Text variant="section" color="secondary">
          {format.date(entry.date, 'month')}
        </Text>
        <Text variant="heading">{format.date(entry.date, 'day')}</Text>
        {showsYear && (
          <Text variant="caption" color="secondary">
            {format.date(entry.date, 'year')}
          </Text>
        )}
      </View>
      <TearLine vertical notch={6} behind={palette.ground} />
      <View style={styles.texts}>
        <Text variant="strong">{showsPark ? name : times}</Text>
        <Text variant="detail" color="secondary">
          {summary}
        </Text>
      </View>
      {visit?.weather && <Icon name={WEATHER_ICONS[visit.weather]} size={20} color="secondary" />}
    </Touchable>
  );
}

export default memo(VisitStub);

const styles = StyleSheet.create({
  stub: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 14,
    borderRadius: radius.card,
  },
  date: { minWidth: 60, alignItems: 'center', paddingLeft: 6, paddingVertical: space.sm },
  texts: {
    flex: 1,
    gap: 2,
    paddingVertical: space.md,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
