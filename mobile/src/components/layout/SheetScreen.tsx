import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { radius, space } from '../../theme/tokens';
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
  return (
    <Surface tone="dark" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Surface
          tone="light"
          style={[
            styles.sheet,
            { marginTop: insets.top + space.md, paddingBottom: insets.bottom },
          ]}>
          <SheetHeader title={title} onClose={useGoBack()} />
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Surface>
      </KeyboardAvoidingView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { gap: space.gutter, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  footer: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
