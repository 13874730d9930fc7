import type { Option } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { wordsIn } from '@/locales/words';
import { CASH, type MoneyKind } from '@/schema';
import { useAccountsQuery, useCategoriesQuery } from '@/store/money';

export function useKindOptions(): Option<MoneyKind>[] {
  const { t } = useWords();
  return [
    { value: 'expense', label: t('common.expense'), icon: 'arrow-up' },
    { value: 'income', label: t('common.income'), icon: 'arrow-down' },
  ];
}

/** The cash and every other account, or nothing while there is only the cash. */
export function useAccountOptions(): Option<string>[] {
  const { t } = useWords();
  const { data = [] } = useAccountsQuery();
  const others = data.map(({ id, name }) => ({ value: id, label: name }));
  return others.length > 0 ? [{ value: CASH, label: t('common.cash') }, ...others] : [];
}

export function useCategoryOptions(kind?: MoneyKind) {
  const { say } = useWords();
  const { data = [] } = useCategoriesQuery();
  return data
    .filter((category) => !kind || category.kind === kind)
    .map(({ id, title, icon }) => ({
      value: id,
      label: say(title),
      icon,
      keywords: `${wordsIn.ta.say(title)} ${wordsIn.en.say(title)}`,
    }));
}
