import { AppText, Card, Row, SectionTitle, Tag, Working } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { outcomeOf, quantityPhrase } from '@/rules/farm';
import type { CropReport } from '@/services/farm/cropReports';
import type { WorkingLine } from '@/types/working';

type Result = CropReport['results'][number];

function workingOf(crop: CropReport, result: Result): WorkingLine[] {
  const { kind, money } = outcomeOf(crop, result);
  const line = (id: Exclude<keyof Result, 'currency'>, sum?: WorkingLine['sum']): WorkingLine => ({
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
    ...(result.otherIncome === '0' ? [] : [line('otherIncome')]),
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
          {crop.inStore.length > 0 && (
            <Row>
              <Tag
                tone="warn"
                icon="mdi:sack"
                label={t('farm.inStoreOf', { quantity: crop.inStore.map(quantityPhrase) })}
              />
            </Row>
          )}
        </Card>
      )}
    </>
  );
}
