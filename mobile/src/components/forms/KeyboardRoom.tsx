import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardRoomProps {
  /** In a cramped room, a sheet gives its header's place to its fields. */
  children: (isCramped: boolean) => ReactNode;
}

/** Less than a header, a footer and two fields. Only the keyboard makes a phone this short. */
const CRAMPED = 380;

/** The room between the status bar and the keyboard. What it holds stands at its bottom. */
export default function KeyboardRoom({ children }: KeyboardRoomProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isCramped, setCramped] = useState(false);
  // Edge to edge, Android resizes nothing either. The offset takes back the home bar's padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.room, { paddingTop: insets.top }]}>
      <View
        onLayout={event => setCramped(event.nativeEvent.layout.height < CRAMPED)}
        style={styles.room}>
        {children(isCramped)}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
