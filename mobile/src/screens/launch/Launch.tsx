import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../components/feedback/reportError';
import type { Unsubscribe } from '../../device/system';
import { resolveLanguage } from '../../domain/settings';
import { StoresContext } from '../../hooks/useStores';
import { i18n } from '../../locales/i18n';
import { createApp, type Environment, type Stores } from '../../store/stores';
import FailureScreen from './FailureScreen';

interface LaunchProps {
  environment: Environment;
  children: ReactNode;
}

type Outcome = { stores: Stores } | { error: unknown };

function followLanguage({ settings, device }: Stores): Unsubscribe[] {
  function apply(): void {
    const language = resolveLanguage(settings.getState().language, device.locale.languages());
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }
  apply();
  return [settings.subscribe(apply), device.lifecycle.subscribe(apply)];
}

/** Opens the stores, then shows the app. Until then the screen stays as black as the launch screen. */
export default function Launch({
  environment: handedIn,
  children,
}: LaunchProps): ReactElement | null {
  const { t } = useTranslation();
  const [run, setRun] = useState({ environment: handedIn });
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    const app = createApp(run.environment, () => setRun({ ...run }));
    const stops = followLanguage(app.stores);
    let isCurrent = true;
    app.open().then(
      () => {
        if (isCurrent) {
          stops.push(app.start());
          setOutcome({ stores: app.stores });
        }
      },
      error => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
      stops.forEach(stop => stop());
      // Android can end the screens and start them again in one process. Only one set may write.
      app.stores.records.close();
      setOutcome(null);
    };
  }, [run]);

  if (outcome && 'error' in outcome) {
    return (
      <FailureScreen
        title={t('failure.launchTitle')}
        hint={describeError(outcome.error)}
        onRetry={() => setRun({ ...run })}
      />
    );
  }
  return outcome && <StoresContext value={outcome.stores}>{children}</StoresContext>;
}
