import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { choose } from '../../components/feedback/choose';
import { present } from '../../components/feedback/overlays';
import type { IconName } from '../../components/Icon';
import { WEATHER_ICONS } from '../../components/icons';
import { WEATHERS, type Visit, type Weather } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import CompanionsSheet from './CompanionsSheet';
import DayNoteSheet from './DayNoteSheet';
import TimesSheet from './TimesSheet';
import { useGuardedEdit } from './useGuardedEdit';

interface VisitFieldsProps {
  visit: Visit;
}

/** The visit's own fields as chips, each of which opens its editor. */
export default function VisitFields({ visit }: VisitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { visits } = useStores();
  const guarded = useGuardedEdit(visit);
  const { entryAt, exitAt, timeZone, weather, companions } = visit;
  const withoutExit = t(visit.status === 'active' ? 'visit.inProgress' : 'visit.notRecorded');
  const times = `${format.time(entryAt, timeZone)} – ${exitAt ? format.time(exitAt, timeZone) : withoutExit}`;

  async function handleWeather(): Promise<void> {
    const chosen = await choose<Weather | null>(t('visit.weather'), [
      ...WEATHERS.map(value => ({
        value,
        label: t(`weather.${value}`),
        icon: WEATHER_ICONS[value],
        selected: value === weather,
      })),
      { value: null, label: t('visit.notSet'), icon: 'minus', selected: weather === null },
    ]);
    if (chosen !== undefined) {
      await visits.setDetails(visit.id, { weather: chosen });
    }
  }

  function renderChip(
    icon: IconName,
    name: string,
    value: string | null,
    onPress: () => unknown,
  ): ReactElement {
    return (
      <Chip
        icon={icon}
        label={value || name}
        aria-label={value ? `${name}: ${value}` : name}
        onPress={guarded(onPress)}
      />
    );
  }

  return (
    <ChipRow style={styles.chips}>
      {renderChip('clock-outline', t('visit.times'), times, () =>
        present(close => <TimesSheet visit={visit} onClose={close} />),
      )}
      {renderChip(
        weather ? WEATHER_ICONS[weather] : 'weather-partly-cloudy',
        t('visit.weather'),
        weather && t(`weather.${weather}`),
        handleWeather,
      )}
      {renderChip('account-multiple', t('visit.companions'), format.line(...companions), () =>
        present(close => <CompanionsSheet visit={visit} onClose={close} />),
      )}
      {renderChip('pencil-outline', t('visit.dayNote'), null, () =>
        present(close => <DayNoteSheet visit={visit} onClose={close} />),
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: space.sm },
});
