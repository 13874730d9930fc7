import { BalanceCard } from '@/components/people/BalanceCard';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { signOf } from '@/rules/decimal';
import { balanceOf, type MoiTally } from '@/rules/moi';
import { formatMoney, formatNumber, homeFirst } from '@/rules/money';
import type { Decimal } from '@/types/money';

/** A card for each currency and one for gold, each saying who has given more. */
export function MoiBalanceCards({ tally, family }: { tally: MoiTally; family?: boolean }) {
  const { t } = useWords();
  const { currency } = useSettings();
  const { money, gold } = balanceOf(tally);

  function reading(balance: Decimal) {
    const sign = signOf(balance);
    const ahead = family ? 'moi.familyGaveMore' : 'moi.theyGaveMore';
    return {
      testID: family ? 'family-moi-balance' : 'moi-balance',
      color: sign === 0 ? ('ink' as const) : ('warn' as const),
      meaning: t(sign === 0 ? 'moi.even' : sign > 0 ? ahead : 'moi.weGaveMore'),
    };
  }

  return (
    <>
      {homeFirst(money, currency).map((balance) => (
        <BalanceCard
          key={balance.currency}
          icon="gift"
          label={t('common.moi')}
          figure={formatMoney(balance, '+')}
          {...reading(balance.amount)}
        />
      ))}
      {gold !== '0' && (
        <BalanceCard
          icon="mdi:gold"
          label={t('moi.gold')}
          figure={t('moi.grams', { grams: `${signOf(gold) > 0 ? '+' : ''}${formatNumber(gold)}` })}
          {...reading(gold)}
        />
      )}
    </>
  );
}
