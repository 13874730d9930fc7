import { useState } from 'react';

import { Amount, Button, Card, EntryRow, Icon, Row, SwitchRow, WorkingRow } from '@/components/ui';
import { PAGE_SIZE } from '@/constants/limits';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { signOf, subtract } from '@/rules/decimal';
import { paymentWorking, unitsPhrase, type paymentFor } from '@/rules/wages';
import type { Dues } from '@/services/wages/settlements';
import type { Money } from '@/types/money';

/** One worker's dues, with what is chosen of them. */
export interface Payment extends Dues, ReturnType<typeof paymentFor> {
  dayIds: string[];
  recovers: boolean;
}

interface DuesCardProps {
  payment: Payment;
  /** Lists the days without being asked. */
  unfolded: boolean;
  onChoose(dayIds: string[], chosen: boolean): void;
  onRecover(recovers: boolean): void;
}

export function DuesCard({ payment, unfolded, onChoose, onRecover }: DuesCardProps) {
  const { worker, currency, days, dayIds, advance, gross, advanceRecovered } = payment;
  const { t, say, nearDay } = useWords();
  const today = useToday();
  const [listed, setListed] = useState(unfolded ? PAGE_SIZE : 0);
  const left = { amount: subtract(advance, advanceRecovered), currency };

  const tickBox = (ids: string[], chosen: boolean, money: Money) => ({
    role: 'checkbox' as const,
    'aria-checked': chosen,
    onPress: () => onChoose(ids, !chosen),
    end: (
      <Row>
        <Amount amount={money.amount} currency={money.currency} color={chosen ? 'ink' : 'soft'} />
        <Icon name={chosen ? 'checkbox' : 'square-outline'} size={26} color={chosen ? 'action' : 'soft'} />
      </Row>
    ),
  });

  return (
    <Card rows>
      <EntryRow
        initialOf={worker.person?.name}
        title={say(worker.name)}
        detail={say([t('wages.days', { count: dayIds.length }), worker.person?.village])}
        {...tickBox(
          days.map(({ id }) => id),
          dayIds.length > 0,
          { amount: gross, currency },
        )}
      />
      {days.slice(0, listed).map((day) => (
        <EntryRow
          key={day.id}
          title={nearDay(day.date, today)}
          detail={say(unitsPhrase(day.units))}
          {...tickBox([day.id], dayIds.includes(day.id), day)}
        />
      ))}
      {listed < days.length && (
        <Button
          kind="text"
          icon="chevron-down"
          label={t(listed ? 'common.showMore' : 'wages.chooseDays')}
          onPress={() => setListed(listed + PAGE_SIZE)}
        />
      )}
      {signOf(advance) > 0 && [
        <SwitchRow
          key="switch"
          title={t('wages.takeAdvance')}
          detail={signOf(left.amount) > 0 ? t('wages.carriedOver', { advance: left }) : undefined}
          value={payment.recovers}
          onChange={onRecover}
        />,
        ...paymentWorking(payment)
          .slice(1)
          .map((line) => <WorkingRow key={line.id} line={line} />),
      ]}
    </Card>
  );
}
