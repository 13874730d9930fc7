import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { SaleInputs, saleRules, saleValues } from '@/components/farm/SaleInputs';
import { ChoiceInput, DayInput, RecordForm, SwitchInput, TextInput } from '@/components/form';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { ANIMAL_STATUSES, livestock, SPECIES } from '@/schema';
import { useSaleQuery, useSaveAnimalMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function AnimalForm({ route }: ScreenProps<{ id?: string; status?: 'sold' } | undefined>) {
  const { id, status } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveAnimalMutation();
  const { data: sale, isLoading } = useSaleQuery(id ?? skipToken);
  if (isLoading) return null;

  return (
    <RecordForm
      table={livestock}
      id={id}
      title={t(id ? 'farm.editAnimal' : 'farm.newAnimal')}
      initial={(row) => ({
        tag: row?.tag ?? '',
        species: row?.species ?? 'cow',
        inMilk: row?.inMilk ?? true,
        bornOn: row?.bornOn ?? '',
        status: status ?? (sale?.soldOn ? 'sold' : (row?.status ?? 'active')),
        ...saleValues(sale, settings.currency, today),
      })}
      rules={({ currency }) =>
        z.object({
          tag: typed.name(),
          species: z.enum(SPECIES),
          inMilk: z.boolean(),
          bornOn: typed.optional(typed.day(today)),
          status: z.enum(ANIMAL_STATUSES),
          ...saleRules(currency, today),
        })
      }
      onSave={(animal) => save({ ...animal, id }).unwrap()}
    >
      {({ values, set }) => (
        <>
          <TextInput name="tag" label={t('farm.tag')} autoFocus={!id} />
          {id && (
            <ChoiceInput
              name="status"
              label={t('farm.status')}
              segments
              options={ANIMAL_STATUSES.map((value) => ({ value, label: t(`farm.${value}`) }))}
            />
          )}
          {values.status === 'sold' && <SaleInputs sold />}
          <ChoiceInput
            name="species"
            label={t('farm.species')}
            options={SPECIES.map((value) => ({ value, label: t(`farm.${value}`) }))}
            onChange={(species) =>
              set({ species, inMilk: id ? values.inMilk : species === 'cow' || species === 'buffalo' })
            }
          />
          {values.status === 'active' && values.species !== 'hen' && (
            <SwitchInput name="inMilk" label={t('farm.inMilk')} hint={t('farm.inMilkHint')} />
          )}
          <DayInput name="bornOn" label={t('farm.bornOn')} optional />
        </>
      )}
    </RecordForm>
  );
}
