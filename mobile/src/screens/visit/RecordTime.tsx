import type { ReactElement, ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import DateTimeChip from '../../components/forms/DateTimeChip';
import Field from '../../components/forms/Field';
import { timePart, wallTimeOf, type Instant } from '../../domain/time';
import { laterInVisit } from '../../domain/visits/pickedTimes';
import { defaultRecordTime, timeInVisit } from '../../domain/visits/times';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';

interface RecordTimeProps {
  visit: Visit;
  /** The stored time of a record that is being edited. */
  storedAt?: Instant;
  /** The form's `time` field: `HH:mm`, or null while the user has not chosen one. */
  controller: {
    field: { value: string | null; onChange: (time: string) => void };
    fieldState: ControllerFieldState;
  };
  /** More chips for the same row. */
  children?: ReactNode;
}

/** Minutes. A day that is logged afterwards moves on by these, with no picker to spin. */
const STEPS = [15, 60];

export default function RecordTime({
  visit,
  storedAt,
  controller,
  children,
}: RecordTimeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: time, onChange } = controller.field;
  const isNow = time === null && !storedAt && visit.status === 'active';
  const at =
    time === null ? (storedAt ?? defaultRecordTime(visit, Date.now())) : timeInVisit(visit, time);

  function renderStep(minutes: number): ReactElement {
    const later = laterInVisit(visit, at, minutes, Date.now());
    return (
      <Chip
        key={minutes}
        label={`+${format.duration(minutes)}`}
        disabled={later === null}
        onPress={() => later && onChange(later)}
      />
    );
  }

  return (
    <Field label={t('record.time')} error={controller.fieldState.error?.message}>
      <ChipRow>
        <DateTimeChip
          mode="time"
          label={t('record.time')}
          value={wallTimeOf(at, visit.timeZone)}
          placeholder={isNow ? t('record.now') : undefined}
          onChange={wall => onChange(timePart(wall))}
        />
        {!storedAt && visit.status === 'closed' && STEPS.map(renderStep)}
        {children}
      </ChipRow>
    </Field>
  );
}
