export type LoanRoutes = {
  Loan: { id: string };
  LoanForm: { id?: string; personId?: string } | undefined;
  Pledge: { id: string };
  PledgeForm: { id?: string } | undefined;
  /** `debtId` is a loan's or a pledge's. */
  RepaymentForm: { debtId: string; id?: string };
  Owed: undefined;
};
