import { StyleSheet, View } from 'react-native';

import { Amount, Button, Card, Facts, FigureStrip, WorkingRow } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { KIND_SUFFIX } from '@/rules/chit';
import { abs, add, signOf } from '@/rules/decimal';
import { goldPhrase } from '@/rules/gold';
import type { Chit } from '@/services/savings/chits';

export function ChitSummary({ chit, onTake }: { chit: Chit; onTake(): void }) {
  const { t, say } = useWords();
  const { kind, taken, takenMonth, maturesOn, maturityAmount } = chit;
  const { paid, toPay, monthsPaid, monthsLeft, grams, net } = chit.position;
  const money = (amount: string) => ({ amount, currency: chit.currency });
  const payout = money(chit.payout ?? '0');
  const label = (name: 'paid' | 'left', count: number) => say([t(`savings.${name}`), t('loans.months', { count })]);
  return (
    <Card rows testID="chit-summary">
      <View style={styles.figures}>
        <FigureStrip
          figures={[
            { label: label('paid', monthsPaid), value: <Amount {...money(paid)} size="medium" color="action" /> },
            { label: label('left', monthsLeft), value: <Amount {...money(toPay)} size="medium" /> },
          ]}
        />
      </View>
      {maturesOn || grams !== '0' ? (
        <View style={styles.facts}>
          <Facts
            facts={[
              grams !== '0' ? { label: 'savings.goldSoFar', value: goldPhrase(grams) } : null,
              maturesOn ? { label: 'savings.maturesOn', value: { day: maturesOn } } : null,
              maturityAmount ? { label: 'savings.maturityAmount', value: money(maturityAmount) } : null,
            ]}
          />
        </View>
      ) : null}
      {taken && takenMonth ? (
        <WorkingRow
          line={{
            id: 'payout',
            title: t(`savings.takenIn${KIND_SUFFIX[kind]}`, { number: taken.number }),
            notes: [taken.paidOn ? { day: taken.paidOn } : { month: takenMonth }],
            money: payout,
          }}
          onPress={onTake}
        />
      ) : (
        <Button kind="text" icon="star" label={t(`savings.take${KIND_SUFFIX[kind]}`)} onPress={onTake} />
      )}
      {net !== null && (
        <WorkingRow
          line={{
            id: 'net',
            title: t(signOf(net) < 0 ? 'savings.cost' : 'savings.gain'),
            notes: [
              t('savings.netWorking', { payout, instalments: money(add(paid, toPay)) }),
              ...(monthsLeft > 0 ? [t('savings.estimate')] : []),
            ],
            money: money(abs(net)),
            sum: 'subtotal',
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { padding: SPACE.xs }, facts: { padding: SPACE.md } });
