import { DueDate } from '@/components/bills/DueDate';
import { Totals } from '@/components/money/Totals';
import { useSection, type Section } from '@/components/money/useSection';
import { AppText, Card, FigureStrip, LineRow, ListPage, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { usePoliciesQuery } from '@/store/savings';

const SECTION: Section = {
  table: 'policies',
  form: { screen: 'PolicyForm' },
  icon: 'shield-checkmark',
  add: 'savings.addPolicy',
  none: 'savings.noPolicies',
  hint: 'savings.noPoliciesHint',
};

export function InsuranceSection({ frame }: { frame: FrameProps }) {
  const { t, day } = useWords();
  const { data, error, refetch } = usePoliciesQuery();
  return (
    <ListPage
      {...useSection(frame, SECTION)}
      query={{ data: data?.lines, error, refetch }}
      heading={({ ended }) => t(ended ? 'loans.ended' : 'loans.running')}
      row={(policy) => (
        <LineRow line={policy}>
          {policy.maturesOn ? (
            <AppText size="label" strong>{`${t('savings.maturesOn')}: ${day(policy.maturesOn)}`}</AppText>
          ) : (
            !policy.ended && <DueDate day={policy.nextDue} />
          )}
        </LineRow>
      )}
    >
      {data && data.yearly.length > 0 && (
        <Card>
          <FigureStrip figures={[{ label: t('savings.yearlyPremiums'), value: <Totals totals={data.yearly} /> }]} />
        </Card>
      )}
    </ListPage>
  );
}
