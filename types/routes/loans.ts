export type LoanRoutes = {
  LoanForm: { id?: string; personId?: string } | undefined;
  Owed: undefined;
};
