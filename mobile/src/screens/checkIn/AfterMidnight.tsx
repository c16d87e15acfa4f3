import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import ProLock from '../../components/ProLock';
import { datePart, wallTimeOf } from '../../domain/time';
import { isSmallHours } from '../../domain/visits/pickedTimes';
import { useFormat } from '../../hooks/useFormat';
import { useIsPro, useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';

interface AfterMidnightProps {
  onBackfill: () => void;
}

/** Tells someone who logs at bedtime that the date has turned, before they enter anything. */
export default function AfterMidnight({ onBackfill }: AfterMidnightProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const clock = wallTimeOf(Date.now(), useStores().device.locale.timeZone());
  return isSmallHours(clock) ? (
    <ListRow
      highlight="accent"
      title={t('parkPicker.yesterday')}
      subtitle={t('parkPicker.yesterdayHint', { date: format.date(datePart(clock), 'short') })}
      detail={!isPro && <ProLock compact />}
      onPress={async () => (await requirePro('backfill')) && onBackfill()}
    />
  ) : null;
}
