import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { earlierVisits } from '../../../domain/progress/totals';
import type { Period } from '../../../domain/stats/period';
import { figuresOf, type Figures } from '../../../domain/stats/stats';
import { minutesInPark } from '../../../domain/visits/timeline';
import type { Visit } from '../../../domain/visits/visit';
import { useFormat } from '../../../hooks/useFormat';
import { useLedger, usePlaces } from '../../../hooks/useLog';
import { usePeriodName } from '../../stats/usePeriodName';
import type { Listed } from '../poster/Entry';
import type { Tallied } from '../poster/Tally';

/** A visit or a period in the words of a ticket. It holds no companion's name and no note. */
export interface Summary {
  kicker: string;
  title: string;
  subtitle: string;
  /** The three most telling, and never a zero. */
  tallies: Tallied[];
  /** Says so when the distance is of some of the rides only. */
  coverage?: string;
  /** The most ridden first. */
  rides: Listed[];
}

interface Summaries {
  ofVisit(visit: Visit): Summary;
  ofPeriod(period: Period, figures: Figures): Summary;
}

type TallyName =
  'days' | 'rides' | 'parks' | 'coasters' | 'meals' | 'photos' | 'hours' | 'speed' | 'distance';

export function useSummaries(): Summaries {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const periodName = usePeriodName();
  const { entries } = useLedger();

  const talliesOf = (counts: Partial<Record<TallyName, number>>): Tallied[] =>
    compact(
      Object.entries(counts).map(
        ([name, count]) =>
          count > 0 && { value: count, label: t(`tally.${name as TallyName}`, { count }) },
      ),
    ).slice(0, 3);

  const ridesOf = ({ attractions }: Figures): Listed[] =>
    attractions.map(({ id, count }) => ({
      id,
      name: format.name(places.attraction(id)),
      value: `× ${format.number(count)}`,
    }));

  return {
    ofVisit(visit) {
      const figures = figuresOf([visit], places);
      const entry = format.time(visit.entryAt, visit.timeZone);
      const km = Math.round(figures.distance.metres / 100) / 10;
      const known = figures.distance.rides;
      return {
        kicker: format.line(
          format.date(visit.date),
          visit.weather && t(`weather.${visit.weather}`),
        ),
        title: format.name(places.park(visit.parkId)),
        subtitle: format.line(
          visit.exitAt
            ? `${entry} – ${format.time(visit.exitAt, visit.timeZone)}`
            : t('cards.enteredAt', { time: entry }),
          t('visit.number', { number: earlierVisits(entries, visit).length + 1 }),
        ),
        tallies: talliesOf({
          rides: figures.rides,
          speed: figures.records.speedKmh?.value,
          distance: km,
          hours: Math.round((minutesInPark(visit) ?? 0) / 6) / 10,
          coasters: figures.coasters,
          meals: figures.meals,
          photos: visit.photos.length,
        }),
        coverage:
          km > 0 && known < figures.rides
            ? t('cards.coverage', { known, total: figures.rides })
            : undefined,
        rides: ridesOf(figures),
      };
    },

    ofPeriod: (period, figures) => ({
      kicker: t('cards.myParkDays'),
      title: periodName(period),
      subtitle: t('cards.topPark', { park: format.name(places.park(figures.parks[0].id)) }),
      tallies: talliesOf({
        days: figures.days,
        rides: figures.rides,
        parks: figures.parks.length,
        meals: figures.meals,
      }),
      rides: ridesOf(figures),
    }),
  };
}
