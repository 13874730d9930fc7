import { useState } from 'react';

import { PeriodStepper } from '@/components/money/PeriodControls';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, Loaded, MenuButton, Notice, Page, Tag } from '@/components/ui';
import { useFigures } from '@/components/wages/useFigures';
import { WorkerMonthView } from '@/components/wages/WorkerMonthView';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { abs, signOf } from '@/rules/decimal';
import { usualWage } from '@/rules/wages';
import { useWorkerMonthQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function Worker({ route }: ScreenProps<{ id: string; month?: string }>) {
  const { t, say } = useWords();
  const [go, today, figuresOf] = [useGo(), useToday(), useFigures()];
  const [month, setMonth] = useState(route.params.month ?? monthOf(today));
  const query = useWorkerMonthQuery({ workerId: route.params.id, month });
  const { worker, balances = [] } = query.data ?? {};
  const { person, terms } = worker ?? {};
  const id = worker?.id ?? route.params.id;

  const unpaid = balances
    .filter(({ unpaidDays }) => unpaidDays > 0)
    .map(({ unpaid: amount, currency }) => ({ amount, currency }));
  const advances = (sign: number) =>
    balances
      .filter(({ advance }) => signOf(advance) === sign)
      .map(({ advance, currency }) => ({ amount: abs(advance), currency }));
  const menu = [
    advances(1)[0] && {
      icon: 'mdi:hand-coin' as const,
      label: t('wages.of_advances_returned'),
      onPress: () => go.to({ screen: 'AdvanceForm', params: { workerId: id, returned: 'true' } }),
    },
    person && {
      icon: 'person' as const,
      label: t('wages.allDealings'),
      onPress: () => go.to({ screen: 'Person', params: { id: person.id } }),
    },
    ...usePrintActions({ kind: 'wageSlip', workerId: id, month }),
  ];

  return (
    <Page
      title={say(worker?.name) || t('wages.worker')}
      subtitle={say([terms && t('wages.wageOf', { wage: usualWage(terms) }), person?.village])}
      hero={{
        label: t('wages.unpaid'),
        figure: say(figuresOf(worker && unpaid)),
        tags: advances(1).map((money) => (
          <Tag key={money.currency} tone="band" label={t('wages.advanceOf', { money })} />
        )),
      }}
      actions={
        terms ? (
          <RecordMenu
            record={{ table: 'workers', id }}
            edit={{ screen: 'WorkerForm', params: { id } }}
            actions={menu}
          />
        ) : (
          <MenuButton actions={menu} />
        )
      }
      footer={
        unpaid.length > 0 && (
          <Button
            icon="cash-outline"
            label={t('wages.settle')}
            onPress={() => go.to({ screen: 'Settle', params: { workerId: id } })}
          />
        )
      }
    >
      {advances(-1).map((money) => (
        <Notice key={money.currency} tone="warn" text={say([t('wages.overRecovered'), money])} />
      ))}
      <Button
        kind="mint"
        icon="mdi:hand-coin"
        label={t('wages.giveAdvance')}
        onPress={() => go.to({ screen: 'AdvanceForm', params: { workerId: id } })}
      />
      <PeriodStepper value={month} onChange={setMonth} />
      <Loaded query={query}>{(data) => <WorkerMonthView month={data} />}</Loaded>
    </Page>
  );
}
