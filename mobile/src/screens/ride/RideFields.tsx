import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import FieldError from '../../components/forms/FieldError';
import FormInput from '../../components/forms/FormInput';
import TextField from '../../components/forms/TextField';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { parseWholeNumber } from '../../domain/text';
import type { Instant } from '../../domain/time';
import type { RideDraft, RideInput } from '../../domain/visits/inputs';
import { LIMITS, SEATS, type Visit } from '../../domain/visits/visit';
import { useMergedId } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { fonts } from '../../theme/fonts';
import { surfaces } from '../../theme/palette';
import { size, space } from '../../theme/tokens';
import RecordTime from '../visit/RecordTime';
import PresetField from './PresetField';

interface RideFieldsProps {
  control: Control<RideDraft, unknown, RideInput>;
  visit: Visit;
  attractionId: string;
  storedAt?: Instant;
}

const USUAL_WAITS = ['0', '15', '30', '45', '60'];
/** With less room than this for the name, the count goes under it. */
const NAME_WIDTH = 150;

export default function RideFields({
  control,
  visit,
  attractionId,
  storedAt,
}: RideFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const attraction = usePlaces().attraction(useMergedId(attractionId));
  const name = format.name(attraction);
  const count = useController({ control, name: 'count' });
  const time = useController({ control, name: 'time' });
  const note = useController({ control, name: 'note' }).field.value;
  const [showsNote, setShowsNote] = useState(note !== '');

  function handleStep(step: number): void {
    const next = (parseWholeNumber(count.field.value) ?? 0) + step;
    count.field.onChange(String(clamp(next, LIMITS.count.min, LIMITS.count.max)));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Touchable
          role="link"
          accessibilityHint={t('attraction.about', { name })}
          onPress={() => navigation.navigate('AttractionDetail', { attractionId })}
          style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          <View style={styles.title}>
            <Text role="heading" variant="button" style={styles.shrink}>
              {name}
            </Text>
            <Icon name="information-outline" size={18} color="secondary" />
          </View>
          <Text variant="detail" color="secondary">
            {format.line(
              format.figures(attraction) || t(`genres.${attraction.genre}`),
              attraction.closed && t('common.closed'),
            )}
          </Text>
        </Touchable>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            kind="outline"
            label={t('rideForm.fewer')}
            onPress={() => handleStep(-1)}
          />
          <FormInput
            control={control}
            name="count"
            label={t('rideForm.count')}
            inputMode="numeric"
            selectTextOnFocus
            style={[styles.count, !count.fieldState.invalid && styles.bare]}
          />
          <IconButton
            icon="plus"
            kind="outline"
            label={t('rideForm.more')}
            onPress={() => handleStep(1)}
          />
        </View>
      </View>
      <FieldError error={count.fieldState.error?.message} />
      <PresetField
        control={control}
        name="waitMin"
        label={t('rideForm.wait')}
        presets={USUAL_WAITS}
        labelOf={String}
        inputMode="numeric"
      />
      <PresetField
        control={control}
        name="seat"
        label={t('rideForm.seat')}
        presets={SEATS}
        labelOf={format.seat}
        inputMode="text"
      />
      <RecordTime visit={visit} storedAt={storedAt} controller={time}>
        {!showsNote && (
          <Chip icon="plus" label={t('rideForm.addNote')} onPress={() => setShowsNote(true)} />
        )}
      </RecordTime>
      {showsNote && (
        <TextField
          control={control}
          name="note"
          label={t('visit.note')}
          multiline
          autoFocus={note === ''}
          style={styles.note}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderWidth: 3, borderColor: surfaces.light.inverse },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, minHeight: size.touch },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: {
    width: size.touch,
    minHeight: size.touch,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fonts.japanese.bold,
    fontSize: 20,
  },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  note: { minHeight: 88 },
});
