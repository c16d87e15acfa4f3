import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateKey } from '../../locales/i18n';
import Text from '../Text';

interface FieldErrorProps {
  /** The key of a message. */
  error?: string;
}

export default function FieldError({ error }: FieldErrorProps): ReactElement | null {
  const message = error ? translateKey(error) : null;
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message === null ? null : (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
