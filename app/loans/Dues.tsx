import { PartyDues } from '@/components/loans/PartyDues';
import { Totals } from '@/components/money/Totals';
import { Card, EmptyList, FigureStrip, ListPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { DueParty } from '@/services/worth/dues';
import { useDuesByPersonQuery } from '@/store/loans';

const row = (party: DueParty) => <PartyDues party={party} />;

export function Dues() {
  const { t } = useWords();
  const query = useDuesByPersonQuery();
  const { data } = query;
  const parties = data && [...data.receivable.parties, ...data.payable.parties];
  return (
    <ListPage
      title={t('loans.dues')}
      subtitle={t('loans.duesSpan')}
      query={{ ...query, data: parties }}
      rowsInView={4}
      heading={({ side }) => t(`loans.dues_${side}`)}
      row={row}
      empty={<EmptyList icon="checkmark-done" title={t('loans.noDues')} hint={t('loans.noDuesHint')} />}
    >
      {data && !!parties?.length && (
        <Card testID="due-totals">
          <FigureStrip
            figures={[
              { label: t('loans.dues_receivable'), value: <Totals totals={data.receivable.totals} color="action" /> },
              { label: t('loans.dues_payable'), value: <Totals totals={data.payable.totals} color="danger" /> },
            ]}
          />
        </Card>
      )}
    </ListPage>
  );
}
