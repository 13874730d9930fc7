import { Totals } from '@/components/money/Totals';
import { useSection, type Section } from '@/components/money/useSection';
import { GoldRateRow } from '@/components/savings/GoldRateRow';
import { Button, Card, Column, EntryRow, LineRow, ListPage, type FrameProps } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useAssetsQuery } from '@/store/savings';
import { useNetWorthQuery } from '@/store/worth';
import type { Money } from '@/types/money';

const SECTION: Section = {
  table: 'assets',
  form: { screen: 'AssetForm' },
  icon: 'mdi:land-fields',
  add: 'savings.addAsset',
  none: 'savings.noAssets',
  hint: 'savings.noAssetsHint',
};

const figures = (totals: Money[]) => (
  <Column gap="none" style={{ alignItems: 'flex-end' }}>
    <Totals totals={totals} />
  </Column>
);

export function AssetsSection({ frame }: { frame: FrameProps }) {
  const { t, say } = useWords();
  const go = useGo();
  const { data, error, refetch } = useAssetsQuery();
  const { data: worth } = useNetWorthQuery(useSettings().currency);
  return (
    <ListPage
      {...useSection(frame, SECTION)}
      query={{ data: data?.lines, error, refetch }}
      heading={(asset) => say(asset.heading)}
      row={(asset) => <LineRow line={asset} />}
    >
      {data && worth && worth.totals.length > 0 && (
        <Card rows testID="asset-totals">
          <EntryRow title={t('savings.allAssets')} end={figures(data.totals)} />
          <EntryRow title={t('savings.netWorth')} detail={t('savings.netWorthHint')} end={figures(worth.totals)} />
          <Button
            kind="text"
            icon="list"
            label={t('savings.lineByLine')}
            onPress={() => go.to({ screen: 'NetWorth' })}
          />
        </Card>
      )}
      {data?.weighedIn.map((currency) => (
        <GoldRateRow key={currency} currency={currency} />
      ))}
    </ListPage>
  );
}
