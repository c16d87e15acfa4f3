import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import DateTimeChip from '../../components/forms/DateTimeChip';
import Field from '../../components/forms/Field';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { localDateOf, wallTimeOf } from '../../domain/time';
import { withEntryTime, withExitTime } from '../../domain/visits/pickedTimes';
import { suggestedExit, withEntry, type TimesInput } from '../../domain/visits/times';
import { LIMITS } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import LockNotice from './LockNotice';

interface TimesFieldsProps {
  times: TimesInput;
  /** The park's time zone. */
  zone: string;
  errors: FieldErrors<TimesInput>;
  onChange: (times: TimesInput) => void;
}

export default function TimesFields({
  times,
  zone,
  errors,
  onChange,
}: TimesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useStores();
  const range = { from: LIMITS.firstDate, to: localDateOf(Date.now(), zone) };
  const handleExit = (exit: string | null): void => onChange({ entry: times.entry, exit });

  return (
    <>
      <Field label={t('visit.entry')} error={errors.entry?.message}>
        <ChipRow>
          <DateTimeChip
            mode="time"
            label={t('visit.entryTime')}
            value={times.entry}
            onChange={entry => onChange(withEntryTime(times, entry, wallTimeOf(Date.now(), zone)))}
          />
          <DateTimeChip
            mode="date"
            range={range}
            label={t('visit.entryDate')}
            value={times.entry}
            onChange={entry => onChange(withEntry(times, entry))}
          />
        </ChipRow>
      </Field>
      <LockNotice feature="backfill" />
      <Field label={t('visit.exit')} error={errors.exit?.message}>
        <ChipRow>
          <DateTimeChip
            mode="time"
            label={t('visit.exitTime')}
            value={times.exit ?? suggestedExit(times.entry, zone, Date.now())}
            placeholder={times.exit ? undefined : t('visit.notSet')}
            onChange={exit => onChange(withExitTime(times, exit))}
          />
          {times.exit && (
            <>
              <DateTimeChip
                mode="date"
                range={range}
                label={t('visit.exitDate')}
                value={times.exit}
                onChange={handleExit}
              />
              <IconButton
                icon="backspace-outline"
                label={t('visit.clearExit')}
                onPress={() => handleExit(null)}
              />
            </>
          )}
        </ChipRow>
      </Field>
      {device.locale.timeZone() !== zone && (
        <Text variant="detail" color="secondary">
          {t('visit.parkClock', { zone: zone.replace(/_/g, ' ') })}
        </Text>
      )}
    </>
  );
}
