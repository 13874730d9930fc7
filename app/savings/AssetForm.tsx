import { z } from 'zod';

import { AmountInput, ChoiceInput, RecentDayInput, RecordForm, TextInput } from '@/components/form';
import { ASSET_ICONS } from '@/constants/assets';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { ASSET_TYPES, assets } from '@/schema';
import { useSaveAssetMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

export function AssetForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const blank = { value: '', currency: useSettings().currency, type: '', name: '', asOf: useToday() };
  const [save] = useSaveAssetMutation();
  const types = ASSET_TYPES.map((value) => ({ value, label: t(`savings.type_${value}`), icon: ASSET_ICONS[value] }));

  return (
    <RecordForm
      table={assets}
      id={id}
      title={t(id ? 'savings.editAsset' : 'savings.newAsset')}
      initial={(row) => row ?? blank}
      rules={({ currency }) =>
        z.object({
          value: typed.amount(currency),
          currency: typed.picked(),
          type: z.enum(ASSET_TYPES),
          name: typed.name(),
          asOf: typed.day(),
        })
      }
      onSave={(asset) => save({ ...asset, id }).unwrap()}
    >
      <AmountInput name="value" label={t('savings.value')} autoFocus={!id} />
      <ChoiceInput name="type" label={t('savings.type')} options={types} />
      <TextInput name="name" label={t('common.name')} />
      <RecentDayInput name="asOf" label={t('savings.asOf')} />
    </RecordForm>
  );
}
