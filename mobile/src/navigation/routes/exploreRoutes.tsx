export type ExploreParams = {
  ParkDetail: { parkId: string };
  AttractionDetail: { attractionId: string };
};

export const exploreRoutes = null;
