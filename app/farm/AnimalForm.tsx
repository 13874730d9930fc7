import { skipToken } from '@reduxjs/toolkit/query/react';
import { useRef } from 'react';
import { z } from 'zod';

import { ChoiceInput, DayInput, RecordForm, SwitchInput, TextInput } from '@/components/form';
import { useAsk } from '@/context/AskContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { ANIMAL_STATUSES, livestock, SPECIES } from '@/schema';
import type { Sale } from '@/services/farm/sales';
import { useAnimalQuery, useSaveAnimalMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function AnimalForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t, say } = useWords();
  const ask = useAsk();
  const today = useToday();
  const [save] = useSaveAnimalMutation();
  const { data: known, isLoading } = useAnimalQuery(id ?? skipToken);
  const selling = useRef(false);
  if (isLoading) return null;
  const sale = known?.sale;

  const mayCancel = ({ amount, currency, date }: Sale) =>
    ask({
      title: t('farm.cancelSaleQuestion'),
      subject: say([known?.tag, amount && { amount, currency }, { day: date }]),
      message: t('farm.cancelSaleHint'),
      confirm: t('farm.cancelSale'),
      danger: true,
    });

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
        status: sale ? 'sold' : (row?.status ?? 'active'),
      })}
      rules={() =>
        z.object({
          tag: typed.name(),
          species: z.enum(SPECIES),
          inMilk: z.boolean(),
          bornOn: typed.optional(typed.day(today)),
          status: z.enum(ANIMAL_STATUSES),
        })
      }
      onSave={async ({ status, ...animal }) => {
        const cancelSale = !!sale && status !== 'sold';
        if (cancelSale && !(await mayCancel(sale))) return null;
        selling.current = !sale && status === 'sold';
        return save({ ...animal, id, status: status === 'dead' ? status : 'active', cancelSale }).unwrap();
      }}
      next={(livestockId) => (selling.current ? { screen: 'SaleForm', params: { livestockId } } : undefined)}
    >
      {({ values, set }) => (
        <>
          <TextInput name="tag" label={t('farm.tag')} autoFocus={!id} />
          {id && (
            <ChoiceInput
              name="status"
              label={t('farm.status')}
              hint={!sale && values.status === 'sold' ? t('farm.saleFollows') : undefined}
              segments
              options={ANIMAL_STATUSES.map((value) => ({ value, label: t(`farm.${value}`) }))}
            />
          )}
          <ChoiceInput
            name="species"
            label={t('farm.species')}
            options={SPECIES.map((value) => ({ value, label: t(`farm.${value}`) }))}
            onChange={(species) =>
              set({ species, inMilk: id ? values.inMilk : species === 'cow' || species === 'buffalo' })
            }
          />
          {values.status === 'active' && values.species !== 'hen' && !known?.milkEvent && (
            <SwitchInput name="inMilk" label={t('farm.inMilk')} hint={t('farm.inMilkHint')} />
          )}
          <DayInput name="bornOn" label={t('farm.bornOn')} optional />
        </>
      )}
    </RecordForm>
  );
}
