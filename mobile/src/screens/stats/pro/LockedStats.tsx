import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ProLock from '../../../components/ProLock';
import { useRequirePro } from '../../../hooks/usePro';
import FactRow from './FactRow';

const LOCKED = [
  ['attractions', 'trophy'],
  ['months', 'calendar-month'],
  ['waits', 'timer-sand'],
  ['distance', 'map-marker-distance'],
  ['records', 'speedometer'],
  ['seats', 'seat-passenger'],
  ['companions', 'account-multiple'],
  ['spending', 'silverware-fork-knife'],
  ['milestones', 'flag-variant'],
] as const;

export default function LockedStats(): ReactElement {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const handleUnlock = (): Promise<boolean> => requirePro('stats');
  return (
    <Card>
      {LOCKED.map(([name, icon]) => (
        <FactRow
          key={name}
          icon={icon}
          title={t(`statCards.${name}.title`)}
          detail={t(`statCards.${name}.pitch`)}
          onPress={handleUnlock}>
          <ProLock compact />
        </FactRow>
      ))}
      <Button label={t('stats.unlock')} onPress={handleUnlock} />
    </Card>
  );
}
