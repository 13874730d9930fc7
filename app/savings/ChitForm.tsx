import { z } from 'zod';

import { AmountInput, MonthInput, NumberInput, RecordForm, SwitchInput, TextInput } from '@/components/form';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { chitMonthsBefore, MAX_CHIT_MEMBERS, MAX_CHIT_MONTHS } from '@/rules/chit';
import { monthOf } from '@/rules/dates';
import { typed } from '@/rules/typed';
import { chits } from '@/schema';
import { useSaveChitMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

const MONTHS = typed.whole(1, MAX_CHIT_MONTHS);

function EarlierPaidInput({ startMonth, months }: { startMonth: string; months: string }) {
  const { t } = useWords();
  const count = chitMonthsBefore({ startMonth, months: MONTHS.safeParse(months).data ?? 0 }, useToday());
  return (
    count > 0 && (
      <SwitchInput
        name="earlierPaid"
        label={t('savings.earlierMonthsPaid', { count })}
        hint={t('savings.earlierMonthsHint')}
      />
    )
  );
}

export function ChitForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const settings = useSettings();
  const thisMonth = monthOf(useToday());
  const [save] = useSaveChitMutation();

  return (
    <RecordForm
      table={chits}
      id={id}
      title={t(id ? 'savings.editChit' : 'savings.newChit')}
      initial={(row) => ({
        monthlyAmount: row?.monthlyAmount ?? '',
        currency: row?.currency ?? settings.currency,
        name: row?.name ?? '',
        members: String(row?.members ?? ''),
        months: String(row?.months ?? ''),
        startMonth: row?.startMonth ?? thisMonth,
        dueDay: String(row?.dueDay ?? ''),
        organiser: row?.organiser ?? '',
        earlierPaid: !row,
      })}
      rules={({ currency }) =>
        z.object({
          monthlyAmount: typed.amount(currency),
          currency: typed.picked(),
          name: typed.name(),
          members: typed.whole(1, MAX_CHIT_MEMBERS),
          months: MONTHS,
          startMonth: z
            .string()
            .transform((month) => `${month}-01`)
            .pipe(typed.day())
            .transform(monthOf),
          dueDay: typed.optional(typed.whole(1, 31)),
          organiser: typed.line(),
          earlierPaid: z.boolean(),
        })
      }
      onSave={(chit) => save({ ...chit, id }).unwrap()}
    >
      {({ values, set }) => (
        <>
          <AmountInput name="monthlyAmount" label={t('savings.monthlyAmount')} autoFocus={!id} />
          <TextInput name="name" label={t('savings.chitName')} />
          <NumberInput
            name="members"
            label={t('savings.members')}
            inputMode="numeric"
            // Most chits run one month for each member.
            onChangeText={(members) =>
              set({ members, months: !id && values.months === values.members ? members : values.months })
            }
          />
          <NumberInput name="months" label={t('savings.months')} inputMode="numeric" />
          <MonthInput name="startMonth" label={t('savings.startMonth')} />
          {!id && <EarlierPaidInput startMonth={values.startMonth} months={values.months} />}
          <NumberInput
            name="dueDay"
            label={t('savings.dueDay')}
            hint={t('savings.dueDayHint')}
            inputMode="numeric"
            optional
          />
          <TextInput name="organiser" label={t('savings.organiser')} optional />
        </>
      )}
    </RecordForm>
  );
}
