export type TransferParams = {
  Import: undefined;
};

export const transferRoutes = null;
