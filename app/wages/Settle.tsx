import { useState } from 'react';
import { z } from 'zod';

import { DayStepper, useSheetDay } from '@/components/farm/DayStepper';
import { AccountInput, FormProvider, useForm } from '@/components/form';
import { Button, EmptyList, Loaded, Notice, Page } from '@/components/ui';
import { DuesCard, type Payment } from '@/components/wages/DuesCard';
import { useFigures } from '@/components/wages/useFigures';
import { useAsk } from '@/context/AskContext';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useFirstAnswer } from '@/hooks/useFirstAnswer';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { totalsByCurrency } from '@/rules/money';
import { typed } from '@/rules/typed';
import { paymentFor } from '@/rules/wages';
import type { UndonePayment } from '@/services/wages/undonePayment';
import { useSettleWagesMutation, useUndonePaymentQuery, useUnpaidWagesQuery } from '@/store/wages';
import type { ScreenProps } from '@/types/routes';

export function Settle({ route }: ScreenProps<{ workerId?: string } | undefined>) {
  const workerId = route.params?.workerId;
  const { t } = useWords();
  const query = useFirstAnswer(useUndonePaymentQuery({ workerId }));
  if (query.data !== undefined) return <SettlePage workerId={workerId} undone={query.data} />;
  return (
    <Page title={t('wages.settleTitle')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

function SettlePage({ workerId, undone }: { workerId?: string; undone: UndonePayment }) {
  const { t, say } = useWords();
  const [go, ask, act, figuresOf] = [useGo(), useAsk(), useAct(), useFigures()];
  const today = useToday();
  const [date, setDate] = useSheetDay(undone?.date);
  /** Days that are not to be paid, and workers whose advance is not to come off. */
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set(undone?.otherDayIds));
  const [settle] = useSettleWagesMutation();
  const query = useUnpaidWagesQuery({ workerId, date });

  const payments = (query.data ?? []).map((dues): Payment => {
    const days = dues.days.filter(({ id }) => !leftOut.has(id));
    const recovers = !leftOut.has(dues.worker.id);
    return { ...dues, ...paymentFor(days, recovers ? dues.advance : '0'), dayIds: days.map(({ id }) => id), recovers };
  });
  const chosen = payments.filter(({ dayIds }) => dayIds.length > 0);
  const cash = figuresOf(totalsByCurrency(chosen.map(({ cash: amount, currency }) => ({ amount, currency }))));

  function choose(ids: string[], wanted: boolean) {
    const next = new Set(leftOut);
    ids.forEach((id) => (wanted ? next.delete(id) : next.add(id)));
    setLeftOut(next);
  }

  async function pay({ accountId }: { accountId: string | null }) {
    const dayIds = chosen.flatMap((payment) => payment.dayIds);
    const who = chosen.length === 1 ? chosen[0]?.worker.name : t('wages.heads', { count: chosen.length });
    const sure = await ask({
      title: t('wages.settleQuestion'),
      subject: say([who, t('wages.days', { count: dayIds.length }), cash]),
      message: t('wages.settleHint'),
      confirm: t('wages.settle'),
    });
    const keepAdvanceOf = chosen.filter(({ recovers }) => !recovers).map(({ worker }) => worker.id);
    if (sure && (await act(settle({ dayIds, date, keepAdvanceOf, accountId }), t('wages.settled')))) go.back();
  }

  const form = useForm({
    initial: { accountId: undone?.accountId ?? '' },
    rules: () => z.object({ accountId: typed.optional(typed.picked()) }),
    onSubmit: pay,
  });

  function payUpToToday() {
    setDate(today);
    setLeftOut(new Set());
  }

  const action =
    chosen.length > 0 ? (
      <Button icon="cash-outline" label={t('wages.pay', { cash })} onPress={form.submit} />
    ) : (
      <Notice text={t('wages.chooseSome')} />
    );
  return (
    <Page title={t('wages.settleTitle')} footer={payments.length > 0 && action}>
      {(payments.length > 0 || date !== today) && (
        <DayStepper value={date} onChange={setDate} detail={t('wages.paidOn')} />
      )}
      {undone?.date === date && date !== today && (
        <Notice
          text={t('wages.payingAgain', { date: { day: date } })}
          action={{ label: t('wages.payUpToToday'), onPress: payUpToToday }}
        />
      )}
      <FormProvider form={form}>{payments.length > 0 && <AccountInput />}</FormProvider>
      <Loaded query={query}>
        {() =>
          payments.length === 0 && (
            <EmptyList
              icon="mdi:check-bold"
              title={t('wages.noneUnpaid')}
              hint={t(date === today ? 'wages.noneUnpaidHint' : 'wages.noneUnpaidThen')}
            />
          )
        }
      </Loaded>
      {payments.map((payment) => (
        <DuesCard
          key={payment.id}
          payment={payment}
          unfolded={payments.length === 1}
          onChoose={choose}
          onRecover={(recovers) => choose([payment.worker.id], recovers)}
        />
      ))}
    </Page>
  );
}
