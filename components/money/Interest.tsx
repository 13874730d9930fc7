import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { Amount, Button, Card, EntryRow, Loaded, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { rangeOf } from '@/rules/dates';
import { useFlowsQuery } from '@/store/feeds';
import type { Period } from '@/types/calendar';

/** Interest received and paid. For all time it means working out every loan there has been, so that waits to be asked for. */
export function Interest({ period }: { period: Period }) {
  const { t } = useWords();
  const [asked, setAsked] = useState(false);
  const wanted = !!period || asked;
  const { currentData: data, error, refetch } = useFlowsQuery(wanted ? rangeOf(period) : skipToken);
  if (!wanted) return <Button kind="outline" label={t('money.showInterest')} onPress={() => setAsked(true)} />;
  if (period && !data?.length) return null;
  return (
    <>
      <SectionTitle title={t('money.interest')} />
      <Loaded query={{ data, error, refetch }}>
        {(flows) => (
          <Card rows>
            {flows.map(({ label, ...money }) => (
              <EntryRow key={label + money.currency} title={t(label)} end={<Amount {...money} />} />
            ))}
            {flows.length === 0 && <EntryRow title={t('money.noInterest')} />}
          </Card>
        )}
      </Loaded>
    </>
  );
}
