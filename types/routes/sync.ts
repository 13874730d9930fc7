export type SyncRoutes = {
  Sync: undefined;
  Conflicts: undefined;
  Conflict: { id: string };
  ReviewItems: undefined;
};
