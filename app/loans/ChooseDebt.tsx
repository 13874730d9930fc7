import { useState } from 'react';

import { EmptyList, LineRow, ListPage, SearchField } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { matchesName } from '@/rules/names';
import { containsText } from '@/rules/text';
import { useOpenDebtsQuery } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

/** A longer list gets a search box. */
const SHORT_LIST = 6;

/** Asks which loan or pledge a repayment is for. */
export function ChooseDebt({ route }: ScreenProps<{ personId?: string } | undefined>) {
  const { t, say } = useWords();
  const go = useGo();
  const [text, setText] = useState('');
  const query = useOpenDebtsQuery({ personId: route.params?.personId });
  const found = query.data?.filter(
    ({ title, place }) => containsText(text, say([title, place])) || matchesName(text, say(title)),
  );
  return (
    <ListPage
      title={t('loans.whichDebt')}
      band={
        (query.data?.length ?? 0) > SHORT_LIST && (
          <SearchField label={t('common.search')} value={text} onChangeText={setText} />
        )
      }
      query={{ ...query, data: found }}
      searched={text}
      row={(debt) => (
        <LineRow line={debt} onPress={() => go.replace({ screen: 'RepaymentForm', params: { debtId: debt.id } })} />
      )}
      empty={
        <EmptyList
          icon="mdi:hand-coin"
          title={t(text ? 'common.noMatch' : 'loans.noOpenDebts')}
          action={{
            label: t('loans.addLoan'),
            onPress: () => go.replace({ screen: 'LoanForm', params: route.params }),
          }}
        />
      }
    />
  );
}
