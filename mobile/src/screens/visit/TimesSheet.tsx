import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import Sheet from '../../components/feedback/Sheet';
import DateTimeChip from '../../components/forms/DateTimeChip';
import Field from '../../components/forms/Field';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { localDateOf } from '../../domain/time';
import {
  checkTimes,
  suggestedExit,
  timesOf,
  withEntry,
  type TimesInput,
} from '../../domain/visits/times';
import { LIMITS, type Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';

interface TimesSheetProps {
  visit: Visit;
  onClose: () => void;
}

export default function TimesSheet({ visit, onClose }: TimesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, visits } = useStores();
  const { formState, handleSubmit, reset, watch } = useForm<TimesInput>({
    defaultValues: timesOf(visit),
    resolver(values) {
      const errors = mapValues(checkTimes(visit, values, Date.now()), message => ({
        type: 'rule',
        message,
      }));
      return Object.keys(errors).length === 0 ? { values, errors: {} } : { values: {}, errors };
    },
  });
  const times = watch();
  const { errors, isDirty } = formState;
  const range = { from: LIMITS.firstDate, to: localDateOf(Date.now(), visit.timeZone) };
  const handleEntry = (entry: string): void =>
    reset(withEntry(times, entry), { keepDefaultValues: true });
  const handleExit = (exit: string | null): void =>
    reset({ ...times, exit }, { keepDefaultValues: true });
  const handleSave = handleSubmit(async input => {
    await visits.setTimes(visit.id, input);
    onClose();
  });

  return (
    <Sheet
      title={t('visit.times')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <Field label={t('visit.entry')} error={errors.entry?.message}>
        <ChipRow>
          <DateTimeChip
            mode="time"
            label={t('visit.entryTime')}
            value={times.entry}
            onChange={handleEntry}
          />
          <DateTimeChip
            mode="date"
            range={range}
            label={t('visit.entryDate')}
            value={times.entry}
            onChange={handleEntry}
          />
        </ChipRow>
      </Field>
      <Field label={t('visit.exit')} error={errors.exit?.message}>
        <ChipRow>
          <DateTimeChip
            mode="time"
            label={t('visit.exitTime')}
            value={times.exit ?? suggestedExit(times.entry, visit.timeZone, Date.now())}
            placeholder={times.exit ? undefined : t('visit.notSet')}
            onChange={handleExit}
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
      {device.locale.timeZone() !== visit.timeZone && (
        <Text variant="detail" color="secondary">
          {t('visit.parkClock', { zone: visit.timeZone.replace(/_/g, ' ') })}
        </Text>
      )}
    </Sheet>
  );
}
