import { StyleSheet } from 'react-native';

import { AppText, Column, EntryRow, Grid } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { outcomeOf, perAcre, quantityPhrase } from '@/rules/farm';
import { homeFirst } from '@/rules/money';
import type { CropReport } from '@/services/farm/cropReports';
import type { Money } from '@/types/money';

import { CROP_LOOKS } from './CropRow';

const NONE = '–';

/** One crop of a field, with its yield, cost and profit per acre in the same columns as its neighbours'. */
export function SeasonRow({ crop }: { crop: CropReport }) {
  const { t, say } = useWords();
  const go = useGo();
  const { currency } = useSettings();
  const results = crop.results.length > 0 ? homeFirst(crop.results, currency) : [{ cost: '0', profit: '0', currency }];
  const yields = crop.yields.map(({ unit, perAcre: quantity }) => quantity && quantityPhrase({ quantity, unit }));

  function anAcre(money: Money) {
    const amount = money.amount !== '0' && perAcre(money.amount, crop.acres, 0);
    return amount ? say({ ...money, amount }) : NONE;
  }

  return (
    <Column gap="none" testID="season" style={styles.season}>
      <EntryRow
        {...CROP_LOOKS[crop.status]}
        title={crop.crop}
        detail={say([{ day: crop.sownOn }, { key: `farm.${crop.status}` }])}
        onPress={() => go.to({ screen: 'Crop', params: { id: crop.id } })}
      />
      {results.map((result) => {
        const { kind, money } = outcomeOf(crop, result);
        const settled = kind === 'profit' || kind === 'loss';
        return (
          <Grid key={result.currency} columns={3}>
            <Figure label={t('farm.yield')} value={yields.map(say).join('\n') || NONE} />
            <Figure label={t('farm.costShort')} value={anAcre({ ...money, amount: result.cost })} />
            <Figure label={t(settled ? `farm.${kind}` : 'farm.profit')} value={settled ? anAcre(money) : NONE} />
          </Grid>
        );
      })}
    </Column>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <>
      <AppText size="label" color="soft" centered>
        {label}
      </AppText>
      <AppText size="label" strong centered>
        {value}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ season: { paddingBottom: SPACE.sm } });
