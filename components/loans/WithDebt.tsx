import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactNode } from 'react';

import { RecordPage } from '@/components/ui';
import type { Debt } from '@/services/loans/debts';
import { useDebtDetailQuery } from '@/store/loans';

/** Gives a form the loan or pledge that it edits, as it was first read, or `null` for a new one. */
export function WithDebt({
  id,
  title,
  children,
}: {
  id?: string;
  title: string;
  children(debt: Debt | null): ReactNode;
}) {
  const query = useDebtDetailQuery(id ? { id } : skipToken);
  const [debt, setDebt] = useState<Debt | null>(null);
  if (!debt && !query.isFetching && query.data) setDebt(query.data.debt);
  if (!id || debt) return children(debt);
  return (
    <RecordPage title={title} query={query}>
      {() => null}
    </RecordPage>
  );
}
