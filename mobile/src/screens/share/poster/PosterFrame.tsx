import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { FORMATS, type CardFormat } from '../../../domain/share/formats';
import { FrameContext, WIDTH, type Frame } from './frame';

interface PosterFrameProps extends Partial<Pick<Frame, 'motion' | 'hold'>> {
  format: CardFormat;
  /** As shown, in points. */
  width: number;
  /**
   * As laid out, in pixels. Phones rasterise text and SVG at their laid-out size, and a capture only
   * stretches that, so a card is laid out at its exported size and shown smaller.
   */
  pixels?: number;
  cornerRadius: number;
  /** The view to capture, which has neither the rounded corners nor the scaling. */
  ref?: Ref<View>;
  onLayout?: () => void;
  children: ReactNode;
}

export default function PosterFrame({
  format,
  width,
  pixels,
  cornerRadius,
  motion = 'still',
  hold,
  ref,
  onLayout,
  children,
}: PosterFrameProps): ReactElement {
  const aspect = FORMATS[format].height / FORMATS[format].width;
  const laidOut = pixels ? pixels / PixelRatio.get() : width;
  const size = { width: laidOut, height: laidOut * aspect };
  const frame = useMemo(
    () => ({ unit: laidOut / WIDTH, height: WIDTH * aspect, isSquare: aspect === 1, motion, hold }),
    [laidOut, aspect, motion, hold],
  );
  return (
    <View style={[styles.clipped, { width, height: width * aspect, borderRadius: cornerRadius }]}>
      <View style={[styles.scaled, size, { transform: [{ scale: width / laidOut }] }]}>
        <View ref={ref} collapsable={false} onLayout={onLayout} style={[styles.clipped, size]}>
          <FrameContext value={frame}>{children}</FrameContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
