import { Amount, Card, EntryRow, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { rangeOf } from '@/rules/dates';
import { useFlowsQuery } from '@/store/feeds';
import type { Period } from '@/types/calendar';

/** Interest and chit payments, on lines of their own. */
export function OtherFlows({ period }: { period: Period }) {
  const { t } = useWords();
  const { currentData: flows } = useFlowsQuery(rangeOf(period));
  if (!flows?.length) return null;
  return (
    <>
      <SectionTitle title={t('money.apart')} />
      <Card rows>
        {flows.map(({ label, ...money }) => (
          <EntryRow key={label + money.currency} title={t(label)} end={<Amount {...money} />} />
        ))}
      </Card>
    </>
  );
}
