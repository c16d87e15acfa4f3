import { maxBy, range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HeatMap from '../../../components/charts/HeatMap';
import type { Ledger } from '../../../domain/progress/ledger';
import { daysByMonth, yearsVisited } from '../../../domain/stats/overview';
import { ALL_TIME, monthsOf, yearOf, type Period } from '../../../domain/stats/period';
import CardLink from '../CardLink';
import StatCard from '../StatCard';
import { usePeriodName } from '../usePeriodName';

interface MonthsCardProps {
  ledger: Ledger;
  period: Period;
}

const YEARS_SHOWN = 6;
const TICKS = range(1, 13).map(String);

/** A year or a month is shown above the years before it, which give it a scale. */
export default function MonthsCard({ ledger, period }: MonthsCardProps): ReactElement {
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const [shown, setShown] = useState(YEARS_SHOWN);
  const days = daysByMonth(ledger.entries);
  const years = yearsVisited(ledger.entries).filter(
    year => period === ALL_TIME || year <= yearOf(period),
  );
  const rows = years.slice(0, shown).map(year => ({
    label: year,
    cells: monthsOf(year).map(id => ({ id, amount: days[id] ?? 0 })),
  }));
  const inPeriod = rows.flatMap(row => row.cells).filter(cell => cell.id.startsWith(period));
  const title = t('statCards.months.title');

  return (
    <StatCard title={title}>
      <HeatMap
        key={period}
        title={title}
        ticks={TICKS}
        rows={rows}
        initial={maxBy(inPeriod, cell => cell.amount) ?? inPeriod[0]}
        readingOf={({ id, amount }) => ({
          name: periodName(id),
          value: t('stats.dayCount', { count: amount }),
        })}
      />
      {years.length > shown && (
        <CardLink
          label={t('statCards.months.earlier')}
          icon="chevron-down"
          onPress={() => setShown(Infinity)}
        />
      )}
    </StatCard>
  );
}
