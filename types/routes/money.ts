export type MoneyRoutes = {
  TransactionForm: { id?: string; kind?: 'expense' | 'income'; personId?: string; cropId?: string } | undefined;
  Summary: { period?: string } | undefined;
  Categories: undefined;
  CategoryForm: { id?: string; kind?: 'expense' | 'income' } | undefined;
  RateForm: { from: string; to: string; id?: string };
};
