import type { Genre } from '@hanken/contract';
import type { Weather } from '../domain/visits/visit';
import type { IconName } from './Icon';

export const GENRE_ICONS: Record<Genre, IconName> = {
  coaster: 'sine-wave',
  flat: 'ferris-wheel',
  water: 'waves',
  dark: 'ghost',
  show: 'drama-masks',
  kids: 'teddy-bear',
  other: 'star-four-points',
};

export const WEATHER_ICONS: Record<Weather, IconName> = {
  sunny: 'weather-sunny',
  cloudy: 'weather-cloudy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  windy: 'weather-windy',
};

export const RECORD_ICONS = {
  ride: 'ferris-wheel',
  meal: 'silverware-fork-knife',
  photos: 'camera',
  note: 'note-text',
} as const satisfies Record<string, IconName>;
