import { AppText, Card, Divider, Row, SectionTitle, SumLine } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { abs, signOf } from '@/rules/decimal';
import { quantityPhrase } from '@/rules/farm';
import type { CropReport } from '@/services/farm/crops';

/** What a crop came to. One that is still in the field with nothing sold has costs, not a loss. */
export function outcomeOf({ status }: CropReport, { sales, profit, currency }: CropReport['results'][number]) {
  const kind = status === 'growing' && sales === '0' ? 'costSoFar' : signOf(profit) < 0 ? 'loss' : 'profit';
  return { kind, money: { amount: abs(profit), currency } } as const;
}

export function CropFigures({ crop }: { crop: CropReport }) {
  const { t, say } = useWords();
  return (
    <>
      {crop.results.map((result) => {
        const { currency, expenses, labour, cost, sales } = result;
        const { kind, money } = outcomeOf(crop, result);
        return (
          <Card key={currency} testID="crop-result">
            <SumLine label={t('farm.expenses')} amount={expenses} currency={currency} />
            <SumLine label={t('wages.wage')} amount={labour} currency={currency} />
            <Divider />
            <SumLine label={t('farm.cost')} amount={cost} currency={currency} total={kind === 'costSoFar'} />
            {kind !== 'costSoFar' && (
              <>
                <SumLine label={t('farm.sales')} amount={sales} currency={currency} />
                <Divider />
                <SumLine total label={t(`farm.${kind}`)} sign={kind === 'loss' ? '-' : '+'} {...money} />
              </>
            )}
          </Card>
        );
      })}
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
