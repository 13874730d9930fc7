import { useState } from 'react';

import { LimitBar } from '@/components/bills/LimitBars';
import { useSection, type Section } from '@/components/money/useSection';
import { Card, DateStepper, ListPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { monthOf, shiftMonth } from '@/rules/dates';
import { useLimitsQuery } from '@/store/home';
import type { ScreenProps } from '@/types/routes';

const SECTION: Section = {
  table: 'spendingLimits',
  form: { screen: 'SpendingLimitForm' },
  icon: 'flag',
  add: 'bills.addLimit',
  none: 'bills.noLimits',
  hint: 'bills.noLimitsHint',
};

export function Limits({ route }: ScreenProps<{ month?: string } | undefined>) {
  const { t, say } = useWords();
  const today = useToday();
  const [month, setMonth] = useState(route.params?.month ?? monthOf(today));
  const query = useLimitsQuery(month);
  return (
    <ListPage
      {...useSection({ title: t('bills.limits') }, SECTION)}
      query={query}
      row={(limit) => <LimitBar limit={limit} opens={limit.link!} />}
    >
      {!!query.data?.length && (
        <Card rows>
          <DateStepper label={say({ month })} onStep={(step) => setMonth(shiftMonth(month, step))} />
        </Card>
      )}
    </ListPage>
  );
}
