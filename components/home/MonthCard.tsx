import { CashStrip } from '@/components/money/CashStrip';
import { Card, EntryRow, Loaded, SectionTitle } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { homeFirst } from '@/rules/money';
import { useCashTotalsQuery } from '@/store/home';

export function MonthCard() {
  const { t, month } = useWords();
  const go = useGo();
  const { currency } = useSettings();
  const period = monthOf(useToday());
  return (
    <>
      <SectionTitle title={t('home.thisMonth')} aside={month(period)} />
      <Loaded query={useCashTotalsQuery({ period })}>
        {(all) => {
          const moved = homeFirst(all, currency).filter(({ cameIn, wentOut }) => cameIn !== '0' || wentOut !== '0');
          return moved.length > 0 ? (
            <Card testID="month" onPress={() => go.to({ screen: 'Summary', params: { period } })}>
              {moved.map((totals) => (
                <CashStrip key={totals.currency} totals={totals} />
              ))}
            </Card>
          ) : (
            <Card rows testID="month">
              <EntryRow
                icon="wallet"
                title={t('home.nothingMoved')}
                detail={t('money.addExpense')}
                onPress={() => go.to({ screen: 'TransactionForm' })}
              />
            </Card>
          );
        }}
      </Loaded>
    </>
  );
}
