import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { fonts } from '../../theme/fonts';
import { mostGrowth, radius, size, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { FocusContext } from './FormScroll';

/** There is no `maxLength`: it breaks Japanese input on iOS. Lengths are checked on saving. */
export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

const FONT_SIZE = 16;
/** Of the window's height, so that a long note fits above the keyboard and scrolls inside. */
const TALLEST = 0.26;

export default function Input({ label, invalid, style, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const reportFocus = useContext(FocusContext);
  const maxHeight = useWindowDimensions().height * TALLEST;
  const look = {
    color: palette.text,
    backgroundColor: palette.ground,
    borderColor: invalid ? palette.danger : palette.border,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondary}
      maxFontSizeMultiplier={mostGrowth(FONT_SIZE)}
      {...props}
      onFocus={event => {
        reportFocus?.(event.currentTarget);
        props.onFocus?.(event);
      }}
      onBlur={event => {
        reportFocus?.(null);
        props.onBlur?.(event);
      }}
      style={[
        styles.input,
        look,
        invalid && styles.invalid,
        props.multiline && [styles.multiline, { maxHeight }],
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
    fontSize: FONT_SIZE,
    includeFontPadding: false,
  },
  invalid: { borderWidth: 2 },
  multiline: {
    minHeight: 120,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
