import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import FailureScreen from './FailureScreen';

export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('failure.renderTitle')}
      hint={t('failure.renderHint')}
      onRetry={resetErrorBoundary}
    />
  );
}
