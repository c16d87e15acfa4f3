export type AccountParams = {
  SignIn: undefined;
};

export const accountRoutes = null;
