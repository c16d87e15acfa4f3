import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../components/feedback/confirm';
import Sheet from '../../components/feedback/Sheet';
import { wasLoggedAfterExit } from '../../domain/visits/timeline';
import { checkTimes, timesOf, type TimesInput } from '../../domain/visits/times';
import type { Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import TimesFields from './TimesFields';
import { timesResolver } from './timesResolver';
import { useKeptDraft } from './useKeptDraft';

interface TimesSheetProps {
  visit: Visit;
  onClose: () => void;
}

export default function TimesSheet({ visit, onClose }: TimesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { log, timeline, visits } = useStores();
  const { formState, getValues, handleSubmit, reset, watch } = useForm<TimesInput>({
    defaultValues: timesOf(visit),
    resolver: timesResolver(times => checkTimes(visit, times, Date.now())),
  });
  useKeptDraft(onClose, { getValues, reset });

  const handleSave = handleSubmit(async times => {
    await visits.setTimes(visit.id, times);
    onClose();
    const question = {
      title: t('visit.spreadTitle'),
      message: t('visit.spreadMessage'),
      confirmLabel: t('visit.spread'),
      cancelLabel: t('visit.keepTimes'),
    };
    if (wasLoggedAfterExit(log.visit(visit.id) ?? visit) && (await confirm(question))) {
      await timeline.spread(visit.id);
    }
  });

  return (
    <Sheet
      title={t('visit.times')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TimesFields
        times={watch()}
        zone={visit.timeZone}
        errors={formState.errors}
        onChange={times => reset(times, { keepDefaultValues: true })}
      />
    </Sheet>
  );
}
