export type ProParams = {
  PastVisitForm: { parkId?: string };
};

export const proRoutes = null;
