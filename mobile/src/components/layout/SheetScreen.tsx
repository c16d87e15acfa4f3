import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { radius, space } from '../../theme/tokens';
import { useToasts } from '../feedback/toast';
import FormScroll from '../forms/FormScroll';
import KeyboardRoom from '../forms/KeyboardRoom';
import Surface from '../Surface';
import SheetHeader from './SheetHeader';

interface SheetScreenProps {
  title: string;
  /** Stays under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False when the content brings its own list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A whole screen drawn as a white sheet that has risen over the black ground. */
export default function SheetScreen({
  title,
  footer,
  scrolls = true,
  children,
}: SheetScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  // The Undo of whatever came before would lie just above this form's Save.
  useEffect(() => useToasts.setState({ notice: undefined }), []);
  return (
    <Surface tone="dark" style={styles.fill}>
      <KeyboardRoom>
        {isCramped => (
          <Surface
            tone="light"
            style={[
              styles.sheet,
              isCramped ? styles.headless : styles.lowered,
              { paddingBottom: insets.bottom },
            ]}>
            {!isCramped && <SheetHeader title={title} onClose={goBack} />}
            {scrolls ? (
              <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? (
              <View style={[styles.footer, isCramped && styles.slim]}>{footer}</View>
            ) : null}
          </Surface>
        )}
      </KeyboardRoom>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  lowered: { marginTop: space.md },
  headless: { paddingTop: space.xs },
  content: { gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.md },
  slim: { paddingVertical: space.xs },
});
