import { useTranslation } from 'react-i18next';
import { ALL_TIME, isYear, type Period } from '../../domain/stats/period';
import { useFormat } from '../../hooks/useFormat';

export function usePeriodName(): (period: Period) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return period =>
    period === ALL_TIME
      ? t('stats.allTime')
      : format.date(period, isYear(period) ? 'year' : 'monthAndYear');
}
