import { AppText, Card, Facts, Row, Tag, WorkingRow } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { MONEY_KINDS } from '@/schema';
import type { PeriodSummary } from '@/services/money/periodSummary';

import { CategoryChart } from './CategoryChart';

/** One currency's part of the Summary. */
export function CurrencyReport({ summary, labelled }: { summary: PeriodSummary; labelled: boolean }) {
  const words = useWords();
  const { currency, working, comparisons, categories } = summary;
  return (
    <>
      {labelled && (
        <Row>
          <Tag label={currency} />
        </Row>
      )}
      <Card rows testID={`summary-${currency}`}>
        {working.map((line) => (
          <WorkingRow key={line.id} line={line} />
        ))}
      </Card>
      {comparisons.map(({ period, facts }) => (
        <Card key={period} testID={`compared-${period}`}>
          <AppText size="label" strong>
            {words.t('money.comparedWith', { period: words.period(period) })}
          </AppText>
          <Facts facts={facts} />
        </Card>
      ))}
      {MONEY_KINDS.filter((kind) => summary[kind] !== '0').map((kind) => (
        <Card key={kind}>
          <CategoryChart shares={categories} currency={currency} kind={kind} />
        </Card>
      ))}
    </>
  );
}
