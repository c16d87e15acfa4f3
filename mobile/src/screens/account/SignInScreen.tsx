import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { showToast } from '../../components/feedback/toast';
import Surface from '../../components/Surface';
import type { SignInIntent } from '../../domain/community/signIn';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { surfaces } from '../../theme/palette';
import { ToneContext } from '../../theme/usePalette';
import Landing from './Landing';
import SignInForm from './SignInForm';

const OPENING_MS = 600;
const CLOSING_MS = 300;

/** A black landing, from whose centre a white circle opens into the form. */
export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { session } = useStores();
  const { width, height } = useWindowDimensions();
  const [intent, setIntent] = useState<SignInIntent | null>(null);
  const isOpen = intent !== null;
  // A little over the diagonal, since Android's window can leave out the system bars.
  const diameter = Math.hypot(width, height) * 1.15;
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  const opened = useSharedValue(0);
  useEffect(() => {
    opened.set(withTiming(Number(isOpen), { duration: isOpen ? OPENING_MS : CLOSING_MS }));
    navigation.setOptions({ gestureEnabled: !isOpen });
  }, [isOpen, navigation, opened]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: opened.value }] }));
  const landingFade = useAnimatedStyle(() => ({
    opacity: interpolate(opened.value, [0, 0.25], [1, 0], 'clamp'),
  }));
  const formFade = useAnimatedStyle(() => ({
    opacity: interpolate(opened.value, [0.65, 1], [0, 1], 'clamp'),
  }));

  function leave(): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Tabs');
    }
  }

  function handleSignedIn(): void {
    // A screen that asked for sign-in carries on at once, and a toast would cover its controls.
    if (!navigation.canGoBack()) {
      showToast({ message: t('signIn.done') });
    }
    leave();
  }

  return (
    <Surface tone="dark" style={styles.screen}>
      <Animated.View aria-hidden={isOpen} style={[StyleSheet.absoluteFill, landingFade]}>
        <Landing onChoose={setIntent} onSkip={() => session.markWelcomed().then(leave)} />
      </Animated.View>
      <View style={styles.centre}>
        <Animated.View style={[styles.circle, circle, growth]} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, !isOpen && styles.untouchable, formFade]}>
        <ToneContext value="light">
          <SignInForm intent={intent} onClose={() => setIntent(null)} onDone={handleSignedIn} />
        </ToneContext>
      </Animated.View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  untouchable: { pointerEvents: 'none' },
  circle: { backgroundColor: surfaces.light.ground },
});
