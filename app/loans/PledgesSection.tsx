import { DebtList } from '@/components/loans/DebtList';
import { DebtQuestions } from '@/components/loans/DebtQuestions';
import { Totals } from '@/components/money/Totals';
import { Card, FigureStrip, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import { useGoldOutQuery } from '@/store/loans';

export function PledgesSection({ frame }: { frame: FrameProps }) {
  const { t, say } = useWords();
  const { data: out } = useGoldOutQuery();
  return (
    <DebtList kind="pledge" frame={frame}>
      {out && out.toRedeem.length > 0 && (
        <Card testID="gold-out">
          <FigureStrip
            figures={[
              { label: t('loans.goldOut'), value: say(goldPhrase(out.grams)) },
              { label: t('loans.today_pledge'), value: <Totals totals={out.toRedeem} color="danger" /> },
            ]}
          />
        </Card>
      )}
      <DebtQuestions kind="pledge" />
    </DebtList>
  );
}
