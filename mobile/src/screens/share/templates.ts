import type { ComponentType } from 'react';
import { timelinePages } from '../../domain/share/timelinePages';
import BadgeCard from './cards/BadgeCard';
import type { CardProps } from './cards/card';
import MapCard from './cards/MapCard';
import PassportCard from './cards/PassportCard';
import PhotoCard from './cards/PhotoCard';
import ReceiptCard from './cards/ReceiptCard';
import SummaryCard from './cards/SummaryCard';
import TimelineCard from './cards/TimelineCard';
import WrappedCard from './cards/WrappedCard';

export interface Template {
  name: 'summary' | 'timeline' | 'wrapped' | 'photo' | 'receipt' | 'map' | 'passport' | 'badge';
  Card: ComponentType<CardProps>;
  isPro?: boolean;
  /** With nothing to show, it is not offered. */
  isEmpty?(material: CardProps['material']): boolean;
  /** How many images it has, if not one. */
  count?(card: Omit<CardProps, 'index'>): number;
  /** Its images belong together. Otherwise the user picks one. */
  sharesAll?: boolean;
  hasOwnColors?: boolean;
  /** Whether it has any names, or notes, for the user to turn on. */
  hasNames?(card: CardProps): boolean;
  hasNotes?(card: CardProps): boolean;
}

export const TEMPLATES: Template[] = [
  {
    name: 'summary',
    Card: SummaryCard,
    hasNames: ({ material }) => material.isOfVisit && material.visit.companions.length > 0,
    hasNotes: ({ material }) => material.isOfVisit && material.visit.note !== '',
  },
  {
    name: 'timeline',
    Card: TimelineCard,
    sharesAll: true,
    count: ({ material, options }) =>
      timelinePages(material.visit, options.format, options.showsNotes).length,
    hasNotes: ({ material: { visit } }) =>
      visit.notes.length > 0 || visit.rides.some(ride => ride.note !== ''),
  },
  {
    name: 'wrapped',
    Card: WrappedCard,
    hasOwnColors: true,
    count: ({ material }) => material.wrapped.pages.length,
    hasNames: ({ material, index }) => material.wrapped.pages[index] === 'companions',
  },
  {
    name: 'photo',
    Card: PhotoCard,
    isPro: true,
    count: ({ material }) => Math.max(1, material.visit.photos.length),
  },
  { name: 'map', Card: MapCard, isPro: true },
  { name: 'passport', Card: PassportCard, isPro: true },
  { name: 'receipt', Card: ReceiptCard, isPro: true },
  {
    name: 'badge',
    Card: BadgeCard,
    isPro: true,
    isEmpty: ({ badges }) => badges.length === 0,
    count: ({ material }) => material.badges.length,
  },
];
