import { LIMITS } from '@hanken/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { codeField, emailField, wrappable, type SignInIntent } from '../../domain/community/signIn';
import { useStores } from '../../hooks/useStores';
import { fonts } from '../../theme/fonts';
import { mostGrowth } from '../../theme/tokens';
import SignInStep from './SignInStep';
import { useStepForm } from './useStepForm';

interface SignInFormProps {
  /** Null shows nothing, and keeps what was typed. */
  intent: SignInIntent | null;
  onClose: () => void;
  onDone: () => void;
}

/** Asks for an address, then for the code that was mailed to it. */
export default function SignInForm({
  intent,
  onClose,
  onDone,
}: SignInFormProps): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useStores();
  const address = useStepForm(emailField);
  const code = useStepForm(codeField);
  const [sent, setSent] = useState<{ email: string; isRepeat: boolean } | null>(null);
  if (!intent) {
    return null;
  }

  const askForCode = async (email: string): Promise<void> => {
    code.clear();
    setSent({ email, isRepeat: sent !== null });
  };
  const sendCode = (email: string): Promise<void> =>
    session.requestCode(intent, email).then(() => askForCode(email));

  return sent ? (
    <SignInStep
      key="code"
      form={code}
      title={t('signIn.codeTitle')}
      hint={t('signIn.codeHint', { email: wrappable(sent.email), minutes: LIMITS.codeMinutes })}
      action={t('signIn.login')}
      input={{
        label: t('signIn.code'),
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        maxFontSizeMultiplier: mostGrowth(styles.code.fontSize),
        style: styles.code,
      }}
      onSubmit={digits => session.signIn(sent.email, digits).then(onDone)}
      onBack={() => setSent(null)}>
      <Text aria-live="polite" variant="detail" color={sent.isRepeat ? 'accent' : 'secondary'}>
        {t(sent.isRepeat ? 'signIn.resent' : 'signIn.noMail')}
      </Text>
      <Chip
        icon="email-sync-outline"
        label={t('signIn.resend')}
        onPress={() => code.attempt(() => sendCode(sent.email))}
        style={styles.chip}
      />
    </SignInStep>
  ) : (
    <SignInStep
      key="address"
      form={address}
      title={t(`signIn.${intent}`)}
      hint={t('signIn.emailHint', { digits: LIMITS.codeDigits })}
      action={t('signIn.sendCode')}
      input={{
        label: t('signIn.email'),
        placeholder: 'name@example.com',
        inputMode: 'email',
        autoComplete: 'email',
      }}
      onSubmit={sendCode}
      onBack={onClose}>
      {/* On a weak signal the request can arrive and its answer be lost. */}
      {address.problem === t('backend.unreachable') && (
        <Chip
          label={t('signIn.haveCode')}
          trailingIcon="arrow-right"
          onPress={() => address.submit(askForCode)}
          style={styles.chip}
        />
      )}
      <Text variant="detail" color="secondary">
        {t('signIn.emailUse')}
      </Text>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.latin.bold,
    fontSize: 30,
    letterSpacing: 10,
    textAlign: 'center',
  },
  chip: { alignSelf: 'flex-start' },
});
