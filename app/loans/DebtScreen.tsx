import { useState } from 'react';

import { DebtView } from '@/components/loans/DebtView';
import { RecordPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useDebtDetailQuery } from '@/store/loans';
import type { Day } from '@/types/calendar';
import type { ScreenProps } from '@/types/routes';

export function DebtScreen({ route }: ScreenProps<{ id: string }>) {
  const { t } = useWords();
  const [asOf, setAsOf] = useState<Day>();
  const query = useDebtDetailQuery({ id: route.params.id, asOf });
  return (
    <RecordPage title={t(route.name === 'Loan' ? 'common.loan' : 'loans.pledge')} query={query}>
      {(detail) => <DebtView detail={detail} onAsOf={setAsOf} refetch={query.refetch} />}
    </RecordPage>
  );
}
