export type WrappedParams = {
  /** A period is `YYYY` or `YYYY-MM`, or empty for all time. */
  Wrapped: { period?: string };
  Share: { visitId: string } | { period: string };
};

export const wrappedRoutes = null;
