import { View } from 'react-native';

import { DueDate } from '@/components/bills/DueDate';
import { useSection, type Section } from '@/components/money/useSection';
import { AnswerButtons } from '@/components/records/AnswerButtons';
import { LineRow, ListPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useBillsQuery } from '@/store/bills';

const SECTION: Section = {
  table: 'bills',
  form: { screen: 'BillForm' },
  icon: 'repeat',
  add: 'bills.add',
  none: 'bills.none',
  hint: 'bills.noneHint',
};

export function Bills() {
  const { t } = useWords();
  return (
    <ListPage
      {...useSection({ title: t('bills.title') }, SECTION)}
      query={useBillsQuery()}
      heading={({ group }) => t(`bills.group_${group}`)}
      row={(bill) => (
        <View>
          <LineRow line={bill}>{bill.group !== 'ended' && <DueDate day={bill.nextDue} />}</LineRow>
          {bill.answer && <AnswerButtons answer={bill.answer} />}
        </View>
      )}
    />
  );
}
