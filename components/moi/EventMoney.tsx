import { Card, Chip, FigureStrip, Row } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import type { MoiEventSummary } from '@/services/moi/events';
import type { EventResult } from '@/services/moi/spending';
import { useMoiResultsQuery } from '@/store/moi';

/** What a function came to. One that brought in nothing has only a cost. */
export function outcomeOf({ cameIn, left, currency }: EventResult) {
  const kind = cameIn === '0' ? 'cost' : signOf(left) < 0 ? 'outOfPocket' : 'leftOver';
  return { kind, money: { amount: abs(left), currency } } as const;
}

/** What came in against what it cost, and the ways to its spending and its cash tally. */
export function EventMoney({ event }: { event: MoiEventSummary }) {
  const { t, say } = useWords();
  const go = useGo();
  const params = { eventId: event.id };
  const { data: results = [] } = useMoiResultsQuery(event.id);

  function figuresOf(result: EventResult) {
    const { kind, money } = outcomeOf(result);
    const parts = kind === 'cost' ? [] : (['cameIn', 'cost'] as const);
    return [
      ...parts.map((part) => ({ label: t(`moi.${part}`), value: say({ ...money, amount: result[part] }) })),
      { label: t(`moi.${kind}`), value: say(money) },
    ];
  }

  return (
    <>
      {results
        .filter(({ spending, otherIncome }) => spending !== '0' || otherIncome !== '0')
        .map((result) => (
          <Card key={result.currency} testID="moi-result">
            <FigureStrip figures={figuresOf(result)} />
          </Card>
        ))}
      <Row wrap>
        <Chip icon="receipt" label={t('moi.spending')} onPress={() => go.to({ screen: 'MoiSpending', params })} />
        {event.ours && (
          <Chip icon="cash" label={t('moi.tally')} onPress={() => go.to({ screen: 'MoiCashTally', params })} />
        )}
      </Row>
    </>
  );
}
