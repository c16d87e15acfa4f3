import { dropRightWhile, dropWhile, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ColumnChart from '../../../components/charts/ColumnChart';
import { averageWait } from '../../../domain/stats/rides';
import type { Waits } from '../../../domain/stats/rideSums';
import type { Stats } from '../../../domain/stats/stats';
import { useFormat } from '../../../hooks/useFormat';
import { UNKNOWN } from '../../../locales/format';
import StatCard from '../StatCard';

/** A park's day starts at 04:00, so that a midnight ride comes after the evening's. */
const HOURS = range(4, 28).map(hour => hour % 24);
const ALWAYS_SHOWN = { from: 9, to: 18 };

export default function WaitsCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { waited, waitsByHour } = stats;
  const title = t('statCards.waits.title');
  if (waited.waits === 0) {
    return <StatCard title={title} note={t('statCards.waits.empty')} />;
  }

  const average = (waits: Waits): string =>
    t('units.minutes', { minutes: format.number(averageWait(waits)) });
  const isIdle = (hour: number): boolean =>
    waitsByHour[hour].waits === 0 && (hour < ALWAYS_SHOWN.from || hour > ALWAYS_SHOWN.to);
  const columns = dropRightWhile(dropWhile(HOURS, isIdle), isIdle).map(hour => {
    const sum = waitsByHour[hour];
    return {
      tick: String(hour),
      name: `${hour}:00–${hour}:59`,
      amount: sum.waits > 0 ? averageWait(sum) : null,
      value:
        sum.waits > 0
          ? format.line(average(sum), t('stats.waitCount', { count: sum.waits }))
          : UNKNOWN,
    };
  });

  return (
    <StatCard
      title={title}
      figure={average(waited)}
      note={t('statCards.waits.note', {
        count: waited.waits,
        total: format.duration(waited.minutes),
      })}>
      <ColumnChart title={t('statCards.waits.byHour')} columns={columns} />
    </StatCard>
  );
}
