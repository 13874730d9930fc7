import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import {
  AmountInput,
  ChoiceInput,
  FormScreen,
  MonthInput,
  MoreInputs,
  NumberInput,
  SwitchInput,
  TextInput,
} from '@/components/form';
import { MaturityInputs, maturityRules, maturityValues } from '@/components/savings/MaturityInputs';
import { RecordPage } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { MAX_CHIT_MEMBERS, MAX_CHIT_MONTHS, type ChitKind } from '@/rules/chit';
import { earlierMonths } from '@/rules/chitEarlierMonths';
import { monthOf } from '@/rules/dates';
import { typed } from '@/rules/typed';
import { CHIT_KINDS } from '@/schema';
import type { Chit } from '@/services/savings/chits';
import { useChitQuery, useSaveChitMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

const MONTHS = typed.whole(1, MAX_CHIT_MONTHS);

interface EarlierInputsProps {
  chit?: Chit;
  values: { startMonth: string; months: string; currency: string; earlierPaid: boolean };
}

function EarlierInputs({ chit, values: { startMonth, months, currency, earlierPaid } }: EarlierInputsProps) {
  const { t } = useWords();
  const today = useToday();
  const terms = { startMonth, months: MONTHS.safeParse(months).data ?? 0 };
  const count = earlierMonths(terms, chit?.earlier.enteredOn ?? today, chit).length;
  if (count === 0) return null;
  return (
    <>
      <SwitchInput name="earlierPaid" label={t('savings.earlierMonthsPaid', { count })} />
      {earlierPaid && (
        <AmountInput
          small
          optional
          name="earlierTotal"
          label={t('savings.earlierTotal', { count })}
          hint={t('savings.earlierMonthsHint')}
          currency={currency}
        />
      )}
    </>
  );
}

function Fields({ chit, kind }: { chit?: Chit; kind: ChitKind }) {
  const { t } = useWords();
  const ask = useAsk();
  const settings = useSettings();
  const thisMonth = monthOf(useToday());
  const [save] = useSaveChitMutation();
  const kinds = CHIT_KINDS.filter((value) => chit || value !== 'auction').map((value) => ({
    value,
    label: t(`savings.kind_${value}`),
  }));
  const kindInput = <ChoiceInput name="kind" label={t('savings.kind')} options={kinds} />;

  const mayRelabel = async (currency: string) =>
    !chit ||
    chit.currency === currency ||
    (chit.position.monthsPaid === 0 && !chit.taken) ||
    ask({
      title: t('savings.relabelQuestion', { currency }),
      subject: chit.name,
      message: t('savings.relabelHint', {
        from: { amount: chit.position.paid, currency: chit.currency },
        to: { amount: chit.position.paid, currency },
      }),
      confirm: t('common.yes'),
    });

  return (
    <FormScreen
      title={t(`savings.${chit ? 'edit' : 'new'}${kind === 'auction' ? 'Chit' : 'Scheme'}`)}
      initial={{
        monthlyAmount: chit?.monthlyAmount ?? '',
        currency: chit?.currency ?? settings.currency,
        kind,
        name: chit?.name ?? '',
        members: String(chit?.members ?? ''),
        months: String(chit?.months ?? ''),
        startMonth: chit?.startMonth ?? thisMonth,
        earlierPaid: chit?.earlier.paid ?? true,
        earlierTotal: chit?.earlier.total ?? '',
        dueDay: String(chit?.dueDay ?? ''),
        organiser: chit?.organiser ?? '',
        ...maturityValues(chit),
      }}
      rules={({ currency, ...values }) =>
        z.object({
          monthlyAmount: typed.amount(currency),
          currency: typed.picked(),
          kind: z.enum(CHIT_KINDS),
          name: typed.name(),
          members: values.kind === 'auction' ? typed.whole(1, MAX_CHIT_MEMBERS) : z.string().transform(Number),
          months: MONTHS,
          startMonth: z
            .string()
            .transform((month) => `${month}-01`)
            .pipe(typed.day())
            .transform(monthOf),
          earlierPaid: z.boolean(),
          earlierTotal: typed.optional(typed.amount(currency)),
          dueDay: typed.optional(typed.whole(1, 31)),
          organiser: typed.line(),
          ...maturityRules(currency),
        })
      }
      onSave={async (draft) => ((await mayRelabel(draft.currency)) ? save({ ...draft, id: chit?.id }).unwrap() : null)}
    >
      {({ values, set }) => (
        <>
          <AmountInput name="monthlyAmount" label={t('savings.monthlyAmount')} autoFocus={!chit} />
          {kind !== 'auction' && kindInput}
          <TextInput name="name" label={t(values.kind === 'auction' ? 'savings.chitName' : 'common.name')} />
          {values.kind === 'auction' && (
            <NumberInput
              name="members"
              label={t('savings.members')}
              inputMode="numeric"
              // Most chits run one month for each member.
              onChangeText={(members) =>
                set({ members, months: !chit && values.months === values.members ? members : values.months })
              }
            />
          )}
          <NumberInput name="months" label={t('savings.months')} inputMode="numeric" />
          <MonthInput name="startMonth" label={t('savings.startMonth')} />
          <EarlierInputs chit={chit} values={values} />
          <NumberInput
            name="dueDay"
            label={t('savings.dueDay')}
            hint={t('savings.dueDayHint')}
            inputMode="numeric"
            optional
          />
          <TextInput
            name="organiser"
            label={t(values.kind === 'auction' ? 'savings.organiser' : 'savings.heldAt')}
            optional
          />
          {chit && kind === 'auction' && <MoreInputs names={[]}>{kindInput}</MoreInputs>}
          {values.kind !== 'auction' && <MaturityInputs currency={values.currency} dateOnly={values.kind === 'gold'} />}
        </>
      )}
    </FormScreen>
  );
}

/** It edits the earlier months too, which are not in the chit's row. */
export function ChitForm({ route }: ScreenProps<{ id?: string; kind?: ChitKind } | undefined>) {
  const { id, kind = 'auction' } = route.params ?? {};
  const { t } = useWords();
  const query = useChitQuery(id ?? skipToken);
  if (!id) return <Fields kind={kind} />;
  return (
    <RecordPage title={t('savings.editChit')} query={query}>
      {(chit) => <Fields chit={chit} kind={chit.kind} />}
    </RecordPage>
  );
}
