export type MoiRoutes = {
  MoiEvents: undefined;
  MoiEvent: { id: string };
  MoiEventForm: { id?: string } | undefined;
  MoiCounter: { eventId: string };
  MoiEntryForm: { id?: string; eventId?: string; personId?: string } | undefined;
};
