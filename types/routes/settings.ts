export type SettingsRoutes = {
  Settings: undefined;
  Location: undefined;
  SetPin: undefined;
  RecentlyDeleted: undefined;
};
