export type SyncRoutes = {
  Sync: undefined;
  Conflicts: undefined;
  Conflict: { id: string };
  Doubts: undefined;
};
