import { Amount, AppText, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import type { ImportPlan } from '@/services/import/plan';

export function ImportTotals({ plan: { totals, goldGrams = '0' } }: { plan: ImportPlan }) {
  const { t, say } = useWords();
  return (
    <>
      {totals.map(({ kind, ...money }) => (
        <Row key={kind + money.currency} spread testID="import-total">
          <AppText color="soft">{t(kind === 'transfer' ? 'money.transfer' : `exporting.of_${kind}`)}</AppText>
          <Amount size="medium" {...money} />
        </Row>
      ))}
      {goldGrams !== '0' && (
        <Row spread>
          <AppText color="soft">{t('moi.gold')}</AppText>
          <AppText strong>{say(goldPhrase(goldGrams))}</AppText>
        </Row>
      )}
    </>
  );
}
