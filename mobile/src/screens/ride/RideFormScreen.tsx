import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showToast } from '../../components/feedback/toast';
import SheetScreen from '../../components/layout/SheetScreen';
import Text from '../../components/Text';
import { totalsOf } from '../../domain/progress/totals';
import { rideInputSchema, within, type RideDraft } from '../../domain/visits/inputs';
import { plainRide } from '../../domain/visits/records';
import type { RideLog } from '../../domain/visits/visit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import RecordFormFooter from '../visit/RecordFormFooter';
import SaveAndAddButtons from '../visit/SaveAndAddButtons';
import { useEditedRecord } from '../visit/useEditedRecord';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';
import AttractionPicker from './AttractionPicker';
import RideFields from './RideFields';
import { useLogRide } from './useLogRide';
import { useStartWaiting } from './useStartWaiting';

/** The rows' buttons are explained until this many rides are logged. */
const HINTED_RIDES = 5;

function draftOf(ride?: Partial<RideLog>): RideDraft {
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
  const isNewcomer = totalsOf(useLedger()).rides < HINTED_RIDES;
  const hasRows = usePlaces().attractionsOf(visit.parkId).length > 0;
  const logRide = useLogRide(visit.id);
  const startWaiting = useStartWaiting(visit.id);
  const { id, stored, startNext } = useEditedRecord(visit.rides, params.rideId);
  const [opened] = useState(visit);
  // In the park rides come one at a time. Afterwards they come all at once, so the form stays.
  const staysOpen = !stored && opened.status === 'closed';
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(within(visit, Date.now, rideInputSchema)),
    defaultValues: draftOf(stored ?? { attractionId: params.attractionId }),
  });
  const chosen = useController({ control, name: 'attractionId' }).field;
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

  const handleSaveAndAdd = handleSubmit(async input => {
    await logRide(input, id);
    startNext();
    reset(draftOf());
  });

  const handleQuickSave = useCallback(
    (attractionId: string): Promise<void> => {
      const ride = plainRide(attractionId);
      return staysOpen ? logRide(ride) : logRide(ride, id).then(leave);
    },
    [staysOpen, logRide, id, leave],
  );

  const handleStartWaiting = useCallback(
    async (attractionId: string): Promise<void> => {
      if (await startWaiting(attractionId)) {
        leave();
      }
    },
    [startWaiting, leave],
  );

  function renderFooter(): ReactNode {
    if (chosen.value !== '') {
      return staysOpen ? (
        <SaveAndAddButtons onSave={handleSave} onSaveAndAdd={handleSaveAndAdd} />
      ) : (
        <RecordFormFooter kind="rides" stored={stored} onSave={handleSave} onDeleted={leave} />
      );
    }
    if (staysOpen) {
      return visit.rides !== opened.rides && <Button label={t('common.done')} onPress={leave} />;
    }
    return (
      isNewcomer &&
      hasRows && (
        <Text variant="detail" color="secondary" centered maxFontSizeMultiplier={1.3}>
          {t('rideForm.hint')}
        </Text>
      )
    );
  }

  // The rows' shortcuts would drop the details, so they go once there are any.
  const hasShortcuts = !stored && !hasDetails;
  return (
    <SheetScreen
      title={t(stored ? 'rideForm.editTitle' : 'rideForm.title')}
      scrolls={false}
      footer={renderFooter()}>
      <AttractionPicker
        visit={visit}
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
