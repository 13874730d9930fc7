import { z } from 'zod';

import { CropInput } from '@/components/farm/CropInput';
import { SaleInputs, saleRules, saleValues } from '@/components/farm/SaleInputs';
import { AmountInput, NumberInput, RecentDayInput, RecordForm, SwitchInput, TextInput } from '@/components/form';
import { HARVEST_UNITS } from '@/constants/farm';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { unitName } from '@/rules/farm';
import { typed } from '@/rules/typed';
import { harvests } from '@/schema';
import { useSaveHarvestMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function HarvestForm({ route }: ScreenProps<{ id?: string; cropId?: string } | undefined>) {
  const { id, cropId } = route.params ?? {};
  const { t, say } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveHarvestMutation();
  const units = HARVEST_UNITS.map(({ key }) => say(unitName(key)));

  return (
    <RecordForm
      table={harvests}
      id={id}
      title={t(id ? 'farm.editHarvest' : 'farm.newHarvest')}
      initial={(row) => ({
        quantity: row?.quantity ?? '',
        unit: say(unitName(row?.unit ?? 'bag')),
        cropId: row?.cropId ?? cropId ?? '',
        date: row?.date ?? today,
        last: !!row?.last,
        ...saleValues(undefined, settings.currency, today),
      })}
      rules={({ currency }) =>
        z.object({
          quantity: typed.number(),
          unit: typed.name(),
          cropId: typed.picked(),
          date: typed.day(today),
          last: z.boolean(),
          ...saleRules(currency, today),
        })
      }
      onSave={(harvest) => save({ ...harvest, id }).unwrap()}
    >
      {({ values, set }) => (
        <>
          <NumberInput name="quantity" label={t('farm.quantity')} autoFocus={!id} />
          <TextInput name="unit" label={t('farm.unit')} hint={t('farm.unitHint')} suggestions={units} />
          <CropInput required />
          <RecentDayInput
            // A sale entered with its harvest is on the same day, until it is given its own.
            onChange={(date) => set({ date, soldOn: values.soldOn === values.date ? date : values.soldOn })}
          />
          {!id && (
            <AmountInput name="saleAmount" label={t('farm.saleAmount')} hint={t('farm.wholeSaleHint')} optional small />
          )}
          {values.saleAmount !== '' && <SaleInputs />}
          <SwitchInput name="last" label={t('farm.lastHarvest')} />
        </>
      )}
    </RecordForm>
  );
}
