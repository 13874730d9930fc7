export type MoiRoutes = {
  MoiEvents: undefined;
  MoiEvent: { id: string };
  MoiEntryForm: { id?: string; eventId?: string; personId?: string } | undefined;
};
