export type AlmanacRoutes = {
  Panchangam: { date?: string } | undefined;
  Calendar: { date?: string } | undefined;
};
