import { EmptyList, ListPage, Notice, WorkingRow } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useOwedLinesQuery } from '@/store/worth';

export function Owed() {
  const { t, say, longDay } = useWords();
  const go = useGo();
  const query = useOwedLinesQuery(useSettings().currency);
  return (
    <ListPage
      title={t('loans.owed')}
      subtitle={longDay(useToday())}
      query={query}
      heading={(line) => say(line.heading)}
      row={(line) => <WorkingRow line={line} />}
      empty={
        <EmptyList
          icon="checkmark-done"
          title={t('loans.nothingOwed')}
          hint={t('loans.owedHint')}
          action={{ label: t('loans.addLoan'), onPress: () => go.to({ screen: 'LoanForm' }) }}
        />
      }
    >
      {!!query.data?.length && <Notice text={t('loans.owedHint')} />}
    </ListPage>
  );
}
