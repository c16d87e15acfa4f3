import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import Input from '../../components/forms/Input';
import type { RideDraft, RideInput } from '../../domain/visits/inputs';
import { radius, size, space } from '../../theme/tokens';

interface PresetFieldProps {
  control: Control<RideDraft, unknown, RideInput>;
  name: 'waitMin' | 'seat';
  label: string;
  presets: readonly string[];
  labelOf: (preset: string) => string;
  inputMode: 'numeric' | 'text';
}

/** Chips for the usual answers, beside a box for any other. A second tap clears a chip. */
export default function PresetField({
  control,
  name,
  label,
  presets,
  labelOf,
  inputMode,
}: PresetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // Someone on the way to 150 has typed 15, which must not turn into that chip.
  const [isTyped, setTyped] = useState(!presets.includes(field.value));
  const isChosen = (preset: string): boolean => !isTyped && field.value === preset;

  function handleChange(value: string, byTyping: boolean): void {
    setTyped(byTyping);
    field.onChange(value);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRow style={styles.row}>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={labelOf(preset)}
            selected={isChosen(preset)}
            onPress={() => handleChange(isChosen(preset) ? '' : preset, false)}
            style={styles.chip}
          />
        ))}
        <Input
          ref={field.ref}
          label={label}
          placeholder={t('rideForm.other')}
          inputMode={inputMode}
          invalid={fieldState.invalid}
          value={isTyped ? field.value : ''}
          onChangeText={text => handleChange(text, true)}
          style={[styles.input, inputMode === 'text' && styles.wide]}
        />
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.control },
  input: {
    flexGrow: 1,
    width: 60,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    textAlign: 'center',
  },
  wide: { width: 100 },
});
