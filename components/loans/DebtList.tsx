import type { ReactNode } from 'react';

import { useSection, type Section } from '@/components/money/useSection';
import { ListPage, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { DebtKind } from '@/services/loans/debts';
import { useDebtsInfiniteQuery } from '@/store/loans';

import { DebtRow } from './DebtRow';

const SECTIONS: Record<DebtKind, Section> = {
  loan: {
    table: 'loans',
    form: { screen: 'LoanForm' },
    icon: 'mdi:hand-coin',
    add: 'loans.addLoan',
    none: 'loans.noLoans',
    hint: 'loans.noLoansHint',
  },
  pledge: {
    table: 'pledges',
    form: { screen: 'PledgeForm' },
    icon: 'mdi:gold',
    add: 'loans.addPledge',
    none: 'loans.noPledges',
    hint: 'loans.noPledgesHint',
  },
};

export function DebtList({ kind, frame, children }: { kind: DebtKind; frame: FrameProps; children: ReactNode }) {
  const { t } = useWords();
  return (
    <ListPage
      {...useSection(frame, SECTIONS[kind])}
      rowsInView={5}
      query={useDebtsInfiniteQuery(kind)}
      heading={({ ended }) => t(ended ? 'loans.ended' : 'loans.running')}
      row={(debt) => <DebtRow debt={debt} />}
    >
      {children}
    </ListPage>
  );
}
