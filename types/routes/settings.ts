export type SettingsRoutes = {
  Settings: undefined;
  Location: undefined;
  RecentlyDeleted: undefined;
};
