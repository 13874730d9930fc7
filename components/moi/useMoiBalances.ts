import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { signOf } from '@/rules/decimal';
import { balanceOf, type MoiTally } from '@/rules/moi';
import { formatMoney, formatNumber, homeFirst } from '@/rules/money';
import type { Decimal } from '@/types/money';

/** Puts a tally into words: a balance for each currency and one for gold, each saying who has given more. */
export function useMoiBalances() {
  const { t } = useWords();
  const { currency } = useSettings();

  return (tally: MoiTally, whose: 'they' | 'family' = 'they') => {
    function reading(balance: Decimal) {
      const sign = signOf(balance);
      if (sign === 0) return { color: 'ink', meaning: t('moi.even') } as const;
      return { color: 'warn', meaning: t(`moi.${sign > 0 ? whose : 'we'}GaveMore`) } as const;
    }

    const { money, gold } = balanceOf(tally);
    const grams = t('moi.grams', { grams: `${signOf(gold) > 0 ? '+' : ''}${formatNumber(gold)}` });
    return [
      ...homeFirst(money, currency).map((balance) => ({
        icon: 'gift' as const,
        label: t('common.moi'),
        figure: formatMoney(balance, '+'),
        ...reading(balance.amount),
      })),
      ...(gold === '0' ? [] : [{ icon: 'mdi:gold' as const, label: t('moi.gold'), figure: grams, ...reading(gold) }]),
    ];
  };
}
