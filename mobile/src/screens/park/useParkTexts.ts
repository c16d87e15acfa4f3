import { useTranslation } from 'react-i18next';
import { isOwn } from '../../domain/places/ownEntries';
import type { Park } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';

interface ParkTexts {
  genre(tag: string): string;
  whereabouts(park: Park): string;
  closure(park: Park): string;
  /** The line under a park's name in a list. */
  summary(park: Park, visits: number): string;
}

export function useParkTexts(): ParkTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const texts: ParkTexts = {
    genre: tag => t(`parkGenres.${tag}`, { defaultValue: tag }),
    whereabouts: park => (isOwn(park.id) ? t('parkPicker.own') : format.region(park)),
    closure: ({ closedYear: year }) =>
      year ? t('park.closedIn', { year }) : t('parkStatus.closed'),
    summary: (park, count) =>
      format.line(
        texts.whereabouts(park),
        park.closed && texts.closure(park),
        count > 0 ? t('units.visits', { count }) : !park.closed && t('parkStatus.unvisited'),
      ),
  };
  return texts;
}
