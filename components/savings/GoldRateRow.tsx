import { Amount, Card, EntryRow } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useGoldRateQuery } from '@/store/savings';

/** The rate at which gold counts by weight, and the way to set it. */
export function GoldRateRow({ currency }: { currency: string }) {
  const { t, say } = useWords();
  const go = useGo();
  const { currentData: rate } = useGoldRateQuery(currency);
  return (
    rate !== undefined && (
      <Card rows>
        <EntryRow
          icon="mdi:gold"
          tone="warn"
          title={t('savings.goldRate')}
          detail={rate ? say({ day: rate.date }) : t('savings.noGoldRate')}
          end={rate ? <Amount amount={rate.amount} currency={currency} color="action" /> : undefined}
          onPress={() => go.to({ screen: 'GoldRateForm', params: { id: rate?.id, currency } })}
        />
      </Card>
    )
  );
}
