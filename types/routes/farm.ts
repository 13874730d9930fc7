export type FarmRoutes = {
  MilkSheet: { date?: string } | undefined;
};
