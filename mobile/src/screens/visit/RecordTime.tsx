import type { ReactElement, ReactNode } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import DateTimeChip from '../../components/forms/DateTimeChip';
import Field from '../../components/forms/Field';
import { timePart, wallTimeOf, type Instant } from '../../domain/time';
import { defaultRecordTime } from '../../domain/visits/times';
import type { Visit } from '../../domain/visits/visit';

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

export default function RecordTime({
  visit,
  storedAt,
  controller,
  children,
}: RecordTimeProps): ReactElement {
  const { t } = useTranslation();
  const { value: time, onChange } = controller.field;
  const isNow = time === null && !storedAt && visit.status === 'active';
  const value =
    time === null
      ? wallTimeOf(storedAt ?? defaultRecordTime(visit, Date.now()), visit.timeZone)
      : `${visit.date}T${time}`;
  return (
    <Field label={t('record.time')} error={controller.fieldState.error?.message}>
      <ChipRow>
        <DateTimeChip
          mode="time"
          label={t('record.time')}
          value={value}
          placeholder={isNow ? t('record.now') : undefined}
          onChange={wall => onChange(timePart(wall))}
        />
        {children}
      </ChipRow>
    </Field>
  );
}
