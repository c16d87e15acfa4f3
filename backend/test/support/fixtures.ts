import { hashContent } from '@hanken/catalog';
import type { CatalogPark } from '@hanken/contract';
import sharp from 'sharp';

export function park(id: string, fields: Partial<CatalogPark> = {}): CatalogPark {
  return {
    id,
    name: id,
    nameJa: '遊園地',
    reading: 'ゆうえんち',
    aliases: [],
    country: 'JP',
    region: 'JP-13',
    lat: 35.7,
    lng: 139.8,
    timeZone: 'Asia/Tokyo',
    genreTags: [],
    closed: false,
    closedYear: null,
    ...fields,
  };
}

export const PARKS = [
  park('seaside'),
  park('long-gone', { closed: true, closedYear: 2006 }),
  ...['north', 'south', 'east', 'west'].map(id => park(id)),
];

export function release(version: number, parks = PARKS) {
  const catalog = { version, parks, attractions: [] };
  return { catalog, hash: hashContent(catalog), faults: [] };
}

export function canvas(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
