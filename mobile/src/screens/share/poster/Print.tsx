import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fit } from '../../../domain/share/fit';
import { fontFor } from '../../../theme/fonts';
import { COLUMN, useFrame, useScheme } from './frame';

export interface PrintProps {
  text: string;
  /** Longer text gets smaller, to fit in `width` and `lines`. */
  size: number;
  width?: number;
  lines?: number;
  /** Below this size it ends in an ellipsis instead. */
  smallest?: number;
  color?: string;
  light?: boolean;
  /** Spaced capitals. */
  caps?: boolean;
  align?: 'left' | 'center';
  /** The line's height, as a multiple of the size. */
  leading?: number;
}

const HEADLINE = 24;
const CAPS_TRACKING = 0.08;
/** Kana and kanji fill their square, and a phone cuts their tops off in a lower line. */
const JAPANESE_LEADING = 1.2;

/** Text on a poster. It is part of a picture, so the phone's text size leaves it alone. */
export default function Print({
  text,
  size,
  width = COLUMN,
  lines = 1,
  smallest,
  color,
  light,
  caps,
  align = 'left',
  leading = size >= HEADLINE ? 1.18 : 1.35,
}: PrintProps): ReactElement {
  const { unit } = useFrame();
  const { ink } = useScheme();
  const tracking = caps ? CAPS_TRACKING : 0;
  const fitted = fit(caps ? text.toUpperCase() : text, {
    size,
    lines,
    smallest,
    width: width / (1 + 1.5 * tracking),
  });
  const fontSize = fitted.size * unit;
  const fontFamily = fontFor(text, !light);
  const isJapanese = fontFamily !== fontFor('', !light);
  const look = {
    fontSize,
    color: color ?? ink,
    fontFamily,
    lineHeight: fontSize * (isJapanese ? Math.max(leading, JAPANESE_LEADING) : leading),
    letterSpacing: fontSize * (fitted.size >= HEADLINE ? -0.025 : tracking),
    textAlign: align,
    maxWidth: width * unit,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={lines} style={[styles.text, look]}>
      {fitted.lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, flexShrink: 0 },
});
