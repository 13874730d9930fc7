export type SavingsRoutes = {
  Chit: { id: string };
  ChitForm: { id?: string } | undefined;
  Policy: { id: string };
  PolicyForm: { id?: string } | undefined;
  PremiumForm: { id: string };
  AssetForm: { id?: string } | undefined;
  NetWorth: undefined;
};
