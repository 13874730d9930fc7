import { CreditPaymentButton, CreditRow, useOpenCredit } from '@/components/money/PersonCredit';
import { EmptyList, ListPage, MenuButton, Tag } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import type { CreditLine } from '@/services/money/creditLedger';
import { useCreditLedgerInfiniteQuery } from '@/store/money';
import { usePersonCardQuery } from '@/store/people';
import type { ScreenProps } from '@/types/routes';

const row = (line: CreditLine) => <CreditRow line={line} />;

export function Credit({ route }: ScreenProps<{ personId: string }>) {
  const { personId } = route.params;
  const { t, say } = useWords();
  const go = useGo();
  const { data: person } = usePersonCardQuery(personId);
  const [main, ...others] = useOpenCredit(personId) ?? [];
  return (
    <ListPage
      title={person?.fullName || t('common.person')}
      subtitle={t('money.credit')}
      hero={
        main && {
          label: t(`common.${main.side}`),
          figure: say(main.money),
          tags: others.map(({ id, side, money }) => (
            <Tag key={id} tone="band" label={say([t(`common.${side}`), money])} />
          )),
        }
      }
      actions={<MenuButton actions={usePrintActions({ kind: 'person', personId })} />}
      footer={main && <CreditPaymentButton credit={main} />}
      query={useCreditLedgerInfiniteQuery(personId)}
      row={row}
      empty={
        <EmptyList
          icon="receipt"
          title={t('money.creditSettled')}
          hint={t('money.noCreditHint')}
          action={{
            label: t('money.addExpense'),
            onPress: () => go.to({ screen: 'TransactionForm', params: { personId } }),
          }}
        />
      }
    />
  );
}
