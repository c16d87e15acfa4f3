import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import FieldError from '../../components/forms/FieldError';
import SheetScreen from '../../components/layout/SheetScreen';
import Text from '../../components/Text';
import { totalsOf } from '../../domain/progress/totals';
import { rideInputSchema, within, type RideDraft } from '../../domain/visits/inputs';
import { plainRide } from '../../domain/visits/records';
import type { RideLog } from '../../domain/visits/visit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLedger } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import RecordFormFooter from '../visit/RecordFormFooter';
import { useEditedRecord } from '../visit/useEditedRecord';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';
import AttractionPicker from './AttractionPicker';
import RideFields from './RideFields';
import { useLogRide } from './useLogRide';
import { useStartWaiting } from './useStartWaiting';

/** The rows' buttons are explained until this many rides are logged. */
const HINTED_RIDES = 5;

function draftOf(ride?: RideLog): RideDraft {
  return {
    attractionId: ride?.attractionId ?? '',
    count: String(ride?.count ?? 1),
    waitMin: String(ride?.waitMin ?? ''),
    seat: ride?.seat ?? '',
    note: ride?.note ?? '',
    time: null,
  };
}

function RideFormScreen({ visit, params }: VisitScreenProps<'RideForm'>): ReactElement {
  const { t } = useTranslation();
  const { timeline } = useStores();
  const ledger = useLedger();
  const logRide = useLogRide(visit.id);
  const startWaiting = useStartWaiting(visit.id);
  const { id, stored } = useEditedRecord(visit.rides, params.rideId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(within(visit, Date.now, rideInputSchema)),
    defaultValues: draftOf(stored),
  });
  const { field: chosen, fieldState } = useController({ control, name: 'attractionId' });
  // Choosing an attraction is one tap, and not worth a question on the way out.
  const hasDetails = Object.keys(formState.dirtyFields).some(name => name !== 'attractionId');
  const leave = useLeaveGuard(hasDetails);

  const handleSave = handleSubmit(async input => {
    if (stored) {
      await timeline.saveRide(visit.id, id, input);
      showToast({ message: t('record.saved') });
    } else {
      await logRide(input, id);
    }
    leave();
  });

  const handleQuickSave = useCallback(
    async (attractionId: string): Promise<void> => {
      await logRide(plainRide(attractionId), id);
      leave();
    },
    [logRide, id, leave],
  );

  const handleStartWaiting = useCallback(
    async (attractionId: string): Promise<void> => {
      if (await startWaiting(attractionId)) {
        leave();
      }
    },
    [startWaiting, leave],
  );

  // The rows' shortcuts would drop the details, so they go once there are any.
  const hasShortcuts = !stored && !hasDetails;
  const isNewcomer = visit.status === 'active' && totalsOf(ledger).rides < HINTED_RIDES;
  return (
    <SheetScreen
      title={t(stored ? 'rideForm.editTitle' : 'rideForm.title')}
      scrolls={false}
      footer={
        <>
          {isNewcomer && chosen.value === '' && (
            <Text variant="detail" color="secondary" centered>
              {t('rideForm.hint')}
            </Text>
          )}
          <FieldError error={fieldState.error?.message} />
          <RecordFormFooter kind="rides" stored={stored} onSave={handleSave} onDeleted={leave} />
        </>
      }>
      <AttractionPicker
        parkId={visit.parkId}
        chosenId={chosen.value}
        onChoose={chosen.onChange}
        onQuickSave={hasShortcuts ? handleQuickSave : undefined}
        onStartWaiting={hasShortcuts && visit.status === 'active' ? handleStartWaiting : undefined}>
        {chosen.value !== '' && (
          <RideFields
            control={control}
            visit={visit}
            attractionId={chosen.value}
            storedAt={stored?.at}
          />
        )}
      </AttractionPicker>
    </SheetScreen>
  );
}

export default withVisit(RideFormScreen);
