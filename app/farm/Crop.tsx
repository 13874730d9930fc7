import { useState } from 'react';

import { CropFigures } from '@/components/farm/CropFigures';
import { RecordMenu } from '@/components/records/RecordMenu';
import { AppText, Button, LineRow, ListPage, RecordPage, Segments, Tag } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { areaPhrase, outcomeOf } from '@/rules/farm';
import { homeFirst } from '@/rules/money';
import type { CropReport } from '@/services/farm/cropReports';
import { useCropReportQuery, useHarvestsInfiniteQuery } from '@/store/farm';
import { useTransactionsInfiniteQuery } from '@/store/money';
import type { Link, ScreenProps } from '@/types/routes';

const PARTS = {
  expenses: { add: 'money.addExpense', hint: 'farm.noExpensesHint' },
  harvests: { add: 'farm.addHarvest', hint: 'farm.noHarvestsHint' },
  income: { add: 'farm.addOtherIncome', hint: 'farm.noIncomeHint' },
} as const;
type Part = keyof typeof PARTS;

export function Crop({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('farm.crop')} query={useCropReportQuery(route.params.id)}>
      {(crop) => <CropPage crop={crop} />}
    </RecordPage>
  );
}

function CropPage({ crop }: { crop: CropReport }) {
  const { id } = crop;
  const { t, say, day } = useWords();
  const go = useGo();
  const { currency } = useSettings();
  const [chosen, setChosen] = useState<Part>();
  const lists = {
    expenses: useTransactionsInfiniteQuery({ period: '', kind: 'expense', cropId: id }),
    harvests: useHarvestsInfiniteQuery({ cropId: id }),
    income: useTransactionsInfiniteQuery({ period: '', kind: 'income', cropId: id }),
  };
  const forms: Record<Part, Link> = {
    expenses: { screen: 'TransactionForm', params: { cropId: id } },
    harvests: { screen: 'HarvestForm', params: { cropId: id } },
    income: { screen: 'TransactionForm', params: { cropId: id, kind: 'income' } },
  };

  const part = chosen ?? (crop.yields.length > 0 ? 'harvests' : 'expenses');
  const { add, hint } = PARTS[part];
  const [result] = homeFirst(crop.results, currency);
  const outcome = result && outcomeOf(crop, result);
  const tags = (
    <>
      <Tag tone="band" label={t(`farm.${crop.status}`)} />
      {crop.age !== null && <Tag tone="band" label={t('wages.days', { count: crop.age })} />}
    </>
  );
  return (
    <ListPage
      title={crop.crop}
      subtitle={say([crop.field, areaPhrase(crop.acres)])}
      hero={{
        label: t(`farm.${outcome?.kind ?? 'costSoFar'}`),
        figure: say(outcome?.money ?? { amount: '0', currency }),
        tags,
      }}
      actions={<RecordMenu record={{ table: 'crops', id }} edit={{ screen: 'CropForm', params: { id } }} />}
      footer={<Button icon="add" label={t(add)} onPress={() => go.to(forms[part])} />}
      query={lists[part]}
      row={(line) => <LineRow line={line} />}
      empty={
        <AppText centered color="soft">
          {t(hint)}
        </AppText>
      }
    >
      <AppText size="label" color="soft">{`${t('farm.sownOn')} ${day(crop.sownOn)}`}</AppText>
      <CropFigures crop={crop} />
      <Segments
        options={(Object.keys(PARTS) as Part[]).map((value) => ({ value, label: t(`farm.${value}`) }))}
        value={part}
        onChange={setChosen}
      />
    </ListPage>
  );
}
