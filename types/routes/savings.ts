export type SavingsRoutes = {
  NetWorth: undefined;
};
