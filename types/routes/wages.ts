export type WageRoutes = {
  WageSheet: { date?: string } | undefined;
  Workers: undefined;
  Worker: { id: string; month?: string };
  WorkerForm: { id?: string } | undefined;
  AdvanceForm: { workerId: string; id?: string };
  Settle: { workerId?: string } | undefined;
  Settlement: { id: string };
};
