import { Amount, AppText, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import type { Survey } from '@/services/import/plan';

export function ImportTotals({ survey: { totals, goldGrams = '0' } }: { survey: Survey }) {
  const { t, say } = useWords();
  return (
    <>
      {totals.map(({ kind, ...money }) => (
        <Row key={kind + money.currency} spread testID="import-total">
          <AppText color="soft">{t(`exporting.of_${kind}`)}</AppText>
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
