import { DebtQuestions } from '@/components/loans/DebtQuestions';
import { GoldRateRow } from '@/components/savings/GoldRateRow';
import { EmptyList, ListPage, Tag, WorkingRow } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { formatMoney } from '@/rules/money';
import { useNetWorthQuery } from '@/store/worth';

export function NetWorth() {
  const { t, say } = useWords();
  const go = useGo();
  const { currency } = useSettings();
  const { data, error, refetch } = useNetWorthQuery(currency);
  const [main, ...others] = data?.totals.map((total) => formatMoney(total)) ?? [];
  const addAsset = { label: t('savings.addAsset'), onPress: () => go.to({ screen: 'AssetForm' }) };
  return (
    <ListPage
      title={t('savings.netWorth')}
      hero={
        main
          ? {
              label: t('savings.netWorthHint'),
              figure: main,
              tags: others.map((other) => <Tag key={other} tone="band" label={other} />),
            }
          : undefined
      }
      query={{ data: data?.lines, error, refetch }}
      heading={(line) => say(line.heading)}
      row={(line) => <WorkingRow line={line} />}
      empty={
        <EmptyList
          icon="mdi:land-fields"
          title={t('savings.noAssets')}
          hint={t('savings.noAssetsHint')}
          action={addAsset}
        />
      }
    >
      <DebtQuestions />
      {main ? <GoldRateRow currency={currency} /> : null}
    </ListPage>
  );
}
