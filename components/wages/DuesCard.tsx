import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Amount, Button, Card, Column, EntryRow, Icon, Row, SumLine, SwitchRow } from '@/components/ui';
import { PAGE_SIZE } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { signOf, subtract } from '@/rules/decimal';
import { unitsPhrase, type paymentFor } from '@/rules/wages';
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
  const { worker, currency, days, dayIds, advance, gross, advanceRecovered, cash } = payment;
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
        <Column key="sum" style={styles.sum}>
          <SumLine label={t('wages.lessAdvance')} amount={advanceRecovered} currency={currency} sign="-" />
          <SumLine total label={t('wages.cash')} amount={cash} currency={currency} />
        </Column>,
      ]}
    </Card>
  );
}

const styles = StyleSheet.create({ sum: { padding: SPACE.md } });
