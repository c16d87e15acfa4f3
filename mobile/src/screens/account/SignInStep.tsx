import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import FormScroll from '../../components/forms/FormScroll';
import type { InputProps } from '../../components/forms/Input';
import KeyboardRoom from '../../components/forms/KeyboardRoom';
import TextField from '../../components/forms/TextField';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { space } from '../../theme/tokens';
import type { StepForm } from './useStepForm';

interface SignInStepProps {
  form: StepForm;
  title: string;
  hint: string;
  /** The label of the button that submits. */
  action: string;
  input: InputProps;
  onSubmit: (text: string) => Promise<void>;
  onBack: () => void;
  children: ReactNode;
}

/** One page of the white form. When the keyboard leaves little room, Back joins the button. */
export default function SignInStep({
  form,
  title,
  hint,
  action,
  input,
  onSubmit,
  onBack,
  children,
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { offset } = form;
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  const handleSubmit = (): Promise<void> => form.submit(onSubmit);
  useBackButton(onBack);
  const back = <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />;

  return (
    <KeyboardRoom>
      {isCramped => (
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.fill, { paddingBottom: bottom }]}>
          <StatusBar barStyle="dark-content" />
          {!isCramped && <View style={styles.top}>{back}</View>}
          <FormScroll contentContainerStyle={styles.page}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="secondary">{hint}</Text>
            <Animated.View style={[styles.field, shake]}>
              <TextField
                {...input}
                {...(form.problem !== null && { invalid: true })}
                control={form.control}
                name="text"
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="go"
                submitBehavior="submit"
                onSubmitEditing={handleSubmit}
              />
              {form.problem !== null && (
                <Text role="alert" variant="label" color="danger">
                  {form.problem}
                </Text>
              )}
            </Animated.View>
            {children}
          </FormScroll>
          <View style={styles.actions}>
            {isCramped && back}
            <Button
              label={action}
              loading={form.isBusy}
              onPress={handleSubmit}
              style={styles.fill}
            />
          </View>
        </View>
      )}
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { alignSelf: 'flex-start', margin: space.sm },
  page: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  field: { gap: 6, paddingTop: space.lg, paddingBottom: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginVertical: space.md,
  },
});
