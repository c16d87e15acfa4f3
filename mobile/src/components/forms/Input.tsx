import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts } from '../../theme/fonts';
import { radius, size, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** There is no `maxLength`: it breaks Japanese input on iOS. Lengths are checked on saving. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export default function Input({ label, invalid, style, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const look = {
    color: palette.text,
    backgroundColor: palette.ground,
    borderColor: invalid ? palette.danger : palette.border,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondary}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.input,
        look,
        invalid && styles.invalid,
        props.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.control,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    // Always this face: changing the font while a word is being composed would end the composition.
    fontFamily: fonts.japanese.regular,
    fontSize: 16,
    includeFontPadding: false,
  },
  invalid: { borderWidth: 2 },
  multiline: {
    minHeight: 140,
    maxHeight: 260,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
