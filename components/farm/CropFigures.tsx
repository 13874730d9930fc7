import { AppText, Card, Row, SectionTitle, Working } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import { quantityPhrase } from '@/rules/farm';
import type { CropReport } from '@/services/farm/crops';
import type { WorkingLine } from '@/types/working';

type Result = CropReport['results'][number];

/** What a crop came to. One that is still in the field with nothing sold has costs, not a loss. */
export function outcomeOf({ status }: CropReport, { sales, profit, currency }: Result) {
  const kind = status === 'growing' && sales === '0' ? 'costSoFar' : signOf(profit) < 0 ? 'loss' : 'profit';
  return { kind, money: { amount: abs(profit), currency } } as const;
}

function workingOf(crop: CropReport, result: Result): WorkingLine[] {
  const { kind, money } = outcomeOf(crop, result);
  const line = (id: 'expenses' | 'labour' | 'cost' | 'sales', sum?: WorkingLine['sum']): WorkingLine => ({
    id,
    title: { key: `farm.${id}` },
    money: { ...money, amount: result[id] },
    sum,
  });
  const costs = [line('expenses'), line('labour')];
  if (kind === 'costSoFar') return [...costs, line('cost', 'total')];
  return [
    ...costs,
    line('cost', 'subtotal'),
    line('sales'),
    { id: kind, title: { key: `farm.${kind}` }, money, sum: 'total' },
  ];
}

export function CropFigures({ crop }: { crop: CropReport }) {
  const { t, say } = useWords();
  return (
    <>
      {crop.results.map((result) => (
        <Working key={result.currency} lines={workingOf(crop, result)} />
      ))}
      {crop.yields.length > 0 && (
        <Card testID="crop-yield">
          <SectionTitle title={t('farm.yield')} />
          {crop.yields.map(({ unit, quantity, perAcre }) => (
            <Row key={unit} spread>
              <AppText strong>{say(quantityPhrase({ quantity, unit }))}</AppText>
              {perAcre ? (
                <AppText size="label" color="soft">
                  {t('farm.perAcre', { quantity: quantityPhrase({ quantity: perAcre, unit }) })}
                </AppText>
              ) : null}
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
