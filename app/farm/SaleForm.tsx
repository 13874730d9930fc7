import { z } from 'zod';

import { SaleInputs, saleRules, saleValues } from '@/components/farm/SaleInputs';
import { AmountInput, NumberInput, RecordForm } from '@/components/form';
import { RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useFirstAnswer } from '@/hooks/useFirstAnswer';
import { useWords } from '@/hooks/useWords';
import { quantityPhrase, unitName } from '@/rules/farm';
import { typed } from '@/rules/typed';
import { sales } from '@/schema';
import type { Goods } from '@/services/farm/sales';
import { useGoodsOnSaleQuery, useSaveSaleMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function SaleForm({ route }: ScreenProps<{ id?: string; harvestId?: string; livestockId?: string }>) {
  const { id, harvestId, livestockId } = route.params;
  const { t, say } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveSaleMutation();
  const goods = useFirstAnswer<Goods | null>(useGoodsOnSaleQuery({ id, harvestId, livestockId }));
  const title = t(id ? 'farm.editSale' : 'farm.newSale');

  return (
    <RecordPage title={title} query={goods}>
      {({ name, harvest, animal }) => (
        <RecordForm
          table={sales}
          id={id}
          title={title}
          subtitle={name}
          initial={(row) => ({
            quantity: row?.quantity ?? harvest?.available ?? '',
            ...saleValues(row, settings.currency, today),
          })}
          rules={({ currency }) =>
            z.object({
              ...saleRules(currency, today),
              quantity: harvest ? typed.number() : typed.optional(typed.number()),
              ...(harvest && { saleAmount: typed.amount(currency, { zero: true }) }),
            })
          }
          onSave={({ saleAmount: amount, soldOn: date, ...sale }) =>
            save({ ...sale, id, amount, date, harvestId: harvest?.id, livestockId: animal?.id }).unwrap()
          }
        >
          {harvest && (
            <NumberInput
              name="quantity"
              label={t('farm.quantitySold')}
              unit={say(unitName(harvest.unit))}
              hint={t('farm.upTo', { quantity: quantityPhrase({ ...harvest, quantity: harvest.available }) })}
              selectTextOnFocus
            />
          )}
          <AmountInput
            name="saleAmount"
            label={t('farm.saleAmount')}
            hint={t(harvest ? 'farm.lotHint' : 'farm.saleHint')}
            optional={!harvest}
            autoFocus={!id}
          />
          <SaleInputs />
        </RecordForm>
      )}
    </RecordPage>
  );
}
