import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../../domain/stats/period';
import Box from '../../share/poster/Box';
import { MARGIN, TOP, usePick } from '../../share/poster/frame';
import Print from '../../share/poster/Print';
import Wordmark from '../../share/poster/Wordmark';
import { usePeriodName } from '../../stats/usePeriodName';

export default function Masthead({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const pick = usePick();
  return (
    <Box row top={pick(TOP.tall, TOP.square)} left={MARGIN} gap={10}>
      <Wordmark size={14} />
      <Print
        light
        text={t('wrapped.masthead', { period: periodName(period) })}
        size={12}
        width={190}
      />
    </Box>
  );
}
