export type StatsParams = {
  RemainingParks: { scope: string };
};

export const statsRoutes = null;
