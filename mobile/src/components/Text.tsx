import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFor } from '../theme/fonts';
import type { ColorName } from '../theme/palette';
import { mostGrowth, typeScale, type TextVariant } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

export default function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const { bold, ...metrics } = typeScale[variant];
  const look = { color: usePalette()[color], fontFamily: fontFor(String(props.children), bold) };
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth(metrics.fontSize)}
      // React Native reads `aria-live` on a View only.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[
        metrics,
        look,
        variant === 'section' && styles.capitals,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
});
