import { Totals } from '@/components/money/Totals';
import { useSection, type Section } from '@/components/money/useSection';
import { AppText, Card, FigureStrip, LineRow, ListPage, type FrameProps } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { usePoliciesQuery } from '@/store/savings';
import type { Day } from '@/types/calendar';

const SECTION: Section = {
  table: 'policies',
  form: { screen: 'PolicyForm' },
  icon: 'shield-checkmark',
  add: 'savings.addPolicy',
  none: 'savings.noPolicies',
  hint: 'savings.noPoliciesHint',
};

function NextDue({ day }: { day: Day }) {
  const { t, say } = useWords();
  const late = day < useToday();
  return (
    <AppText size="label" strong color={late ? 'danger' : 'ink'}>
      {late ? say([t('common.overdue'), { day }]) : t('loans.dueOn', { day: { day } })}
    </AppText>
  );
}

export function InsuranceSection({ frame }: { frame: FrameProps }) {
  const { t } = useWords();
  const { data, error, refetch } = usePoliciesQuery();
  return (
    <ListPage
      {...useSection(frame, SECTION)}
      query={{ data: data?.lines, error, refetch }}
      heading={({ ended }) => t(ended ? 'loans.ended' : 'loans.running')}
      row={(policy) => <LineRow line={policy}>{!policy.ended && <NextDue day={policy.nextDue} />}</LineRow>}
    >
      {data && data.yearly.length > 0 && (
        <Card>
          <FigureStrip figures={[{ label: t('savings.yearlyPremiums'), value: <Totals totals={data.yearly} /> }]} />
        </Card>
      )}
    </ListPage>
  );
}
