export type PaperRoutes = {
  Import: { target?: 'moi' | 'people' | 'transactions'; eventId?: string } | undefined;
  Export: undefined;
};
