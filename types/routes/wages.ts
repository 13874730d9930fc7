export type WageRoutes = {
  WageSheet: { date?: string } | undefined;
  Workers: undefined;
};
