import type { ComponentType } from 'react';
import type { PageName } from '../../../domain/wrapped/wrapped';
import CompanionsPage from './CompanionsPage';
import ComparisonPage from './ComparisonPage';
import FinalePage from './FinalePage';
import FirstsPage from './FirstsPage';
import LongestWaitPage from './LongestWaitPage';
import type { PageProps } from './page';
import PhotosPage from './PhotosPage';
import TopParkPage from './TopParkPage';
import TopRidePage from './TopRidePage';
import TotalsPage from './TotalsPage';

export const PAGES: Record<PageName, ComponentType<PageProps>> = {
  totals: TotalsPage,
  topPark: TopParkPage,
  topRide: TopRidePage,
  longestWait: LongestWaitPage,
  companions: CompanionsPage,
  firsts: FirstsPage,
  photos: PhotosPage,
  comparison: ComparisonPage,
  finale: FinalePage,
};
