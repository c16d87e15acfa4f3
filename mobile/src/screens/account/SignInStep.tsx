import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import type { InputProps } from '../../components/forms/Input';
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

/** One page of the white form. Its button stays above the keyboard. */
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
  const { top, bottom } = useSafeAreaInsets();
  const { offset } = form;
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  const handleSubmit = (): Promise<void> => form.submit(onSubmit);
  useBackButton(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar barStyle="dark-content" />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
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
        </ScrollView>
        <Button
          label={action}
          loading={form.isBusy}
          aria-busy={form.isBusy}
          onPress={() => void handleSubmit()}
          style={styles.action}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { alignSelf: 'flex-start', margin: space.sm },
  page: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  field: { gap: 6, paddingTop: space.lg, paddingBottom: space.xs },
  action: { marginHorizontal: space.gutter, marginVertical: space.md },
});
