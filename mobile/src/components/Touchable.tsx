import { delay } from 'es-toolkit';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../theme/tokens';
import { reportError } from './feedback/reportError';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** If it returns a promise, further presses are ignored until that settles, and a failure is shown. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Two presses this close together are one slip of the thumb, however fast the work was. */
const DOUBLE_PRESS_MS = 350;

export default function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  const isWorking = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function handlePress(): Promise<void> {
    const work = isWorking.current ? null : onPress();
    if (!(work instanceof Promise)) {
      return;
    }
    isWorking.current = true;
    setBusy(true);
    await Promise.all([work.catch(reportError), delay(DOUBLE_PRESS_MS)]);
    isWorking.current = false;
    setBusy(false);
  }

  return (
    <Pressable
      role="button"
      {...props}
      // Not `aria-busy`: Android would go on reading "busy" in place of the control's text.
      disabled={isBusy || props.disabled}
      onPress={() => handlePress().catch(reportError)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.35 },
});
