import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { confirm } from '../../components/feedback/confirm';
import SheetScreen from '../../components/layout/SheetScreen';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import type { Park } from '../../domain/places/places';
import { checkPastVisit, suggestedEntry, type PastVisitInput } from '../../domain/pro/pastVisit';
import { datePart } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLedger, usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import ParkSearch from '../checkIn/ParkSearch';
import CommonAttractions from '../park/CommonAttractions';
import SaveAndAddButtons from '../visit/SaveAndAddButtons';
import TimesFields from '../visit/TimesFields';
import { timesResolver } from '../visit/timesResolver';
import RideChoices from './RideChoices';
import WeatherChoices from './WeatherChoices';

const NOTHING_YET = { exit: null, weather: null, attractionIds: [] };

export default function PastVisitScreen({
  route,
  navigation,
}: ScreenProps<'PastVisitForm'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { addPastVisit } = useStores();
  const { entries } = useLedger();
  const [visitId, setVisitId] = useState(() => uuid());
  const [parkId, setParkId] = useState(route.params.parkId ?? '');
  const [isChoosing, setChoosing] = useState(parkId === '');
  const [added, setAdded] = useState<string[]>([]);
  const park = usePlaces().park(parkId);
  const { formState, getValues, handleSubmit, reset, watch } = useForm<PastVisitInput>({
    defaultValues: { ...NOTHING_YET, entry: suggestedEntry(park, Date.now()) },
    resolver: timesResolver(times => checkPastVisit(park, times, Date.now())),
  });
  const draft = watch();
  const { errors, isDirty } = formState;
  const leave = useLeaveGuard(isDirty);
  const date = datePart(draft.entry);

  function handleChange(changes: Partial<PastVisitInput>): void {
    reset({ ...getValues(), ...changes }, { keepDefaultValues: true });
  }

  function handlePark(chosen: Park): void {
    if (!isDirty && added.length === 0) {
      reset({ ...NOTHING_YET, entry: suggestedEntry(chosen, Date.now()) });
    } else if (chosen.id !== parkId) {
      handleChange({ attractionIds: [] });
    }
    setParkId(chosen.id);
    setChoosing(false);
  }

  function saveThen(next: () => void): () => Promise<void> {
    return handleSubmit(async input => {
      const isRepeat = entries.some(entry => entry.date === date && entry.parkId === parkId);
      const question = {
        title: t('pastVisit.twiceTitle'),
        message: t('pastVisit.alreadyLogged'),
        confirmLabel: t('common.add'),
      };
      if (!isRepeat || (await confirm(question))) {
        await addPastVisit(visitId, parkId, input);
        next();
      }
    });
  }

  const handleSave = saveThen(() => {
    leave();
    navigation.navigate('VisitDetail', { visitId });
  });

  // The park and date stay, since old visits come in runs: one park's years, or one trip's days.
  const handleSaveAndAdd = saveThen(() => {
    setAdded([format.line(format.name(park), format.date(date, 'short')), ...added]);
    setVisitId(uuid());
    reset({ ...NOTHING_YET, entry: draft.entry });
    AccessibilityInfo.announceForAccessibility(t('pastVisit.added', { count: added.length + 1 }));
  });

  if (isChoosing) {
    return (
      <SheetScreen title={t('pastVisit.title')} scrolls={false}>
        <ParkSearch includesClosed addLabel={t('common.add')} onChoose={handlePark}>
          <Text variant="detail" color="secondary">
            {t('pastVisit.parkHint')}
          </Text>
        </ParkSearch>
      </SheetScreen>
    );
  }
  return (
    <SheetScreen
      title={t('pastVisit.title')}
      scrolls={false}
      footer={<SaveAndAddButtons onSave={handleSave} onSaveAndAdd={handleSaveAndAdd} />}>
      {/* The key starts the next visit's form at its top. */}
      <ScrollView key={visitId} contentContainerStyle={styles.form}>
        {added.length > 0 && (
          <ListRow
            icon="check-circle"
            highlight="accent"
            title={t('pastVisit.added', { count: added.length })}
            subtitle={added[0]}
          />
        )}
        <ListRow
          title={format.name(park)}
          subtitle={format.line(format.region(park), park.closed && t('common.closed'))}
          detail={
            <Text variant="label" color="accent">
              {t('pastVisit.changePark')}
            </Text>
          }
          onPress={() => setChoosing(true)}
        />
        <TimesFields times={draft} zone={park.timeZone} errors={errors} onChange={handleChange} />
        <WeatherChoices value={draft.weather} onChange={weather => handleChange({ weather })} />
        <RideChoices
          parkId={parkId}
          value={draft.attractionIds}
          onChange={attractionIds => handleChange({ attractionIds })}
        />
        <CommonAttractions
          parkId={parkId}
          onAdd={id => handleChange({ attractionIds: [...getValues('attractionIds'), id] })}
        />
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
