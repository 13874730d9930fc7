import { z } from 'zod';

import { proposedLitres } from '@/components/farm/BillLitresInput';
import { BillPeriodInputs, overlapPhrase, periodOf, periodValues } from '@/components/farm/BillPeriodInputs';
import { DeductionInputs } from '@/components/farm/DeductionInputs';
import { AccountInput, AmountInput, DayInput, RecordForm } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { Button, RecordPage, Working } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useCountedSince } from '@/hooks/useCountedSince';
import { useFirstAnswer } from '@/hooks/useFirstAnswer';
import { useWords } from '@/hooks/useWords';
import { billFigures, type BillTerms } from '@/rules/milk';
import { typed } from '@/rules/typed';
import { milkBills } from '@/schema';
import type { NextMilkBill } from '@/services/farm/milkBills';
import { useLazyOverlappingBillQuery, useNextMilkBillQuery, useSaveMilkBillMutation } from '@/store/farm';
import type { Day } from '@/types/calendar';
import type { ScreenProps } from '@/types/routes';
import type { WorkingLine } from '@/types/working';

function rulesFor({ currency, byTotal }: { currency: string; byTotal: boolean }, today: Day) {
  const unused = z.string().transform(() => null);
  const deduction = typed.optional(typed.amount(currency, { zero: true }));
  const namedDeduction = deduction.transform((amount) => (amount === '0' ? null : amount));
  return z.object({
    fromDate: typed.day(today),
    toDate: typed.day(today),
    litres: typed.number(),
    rate: byTotal ? unused : typed.amount(currency),
    total: byTotal ? typed.amount(currency) : unused,
    deductions: deduction.transform((amount) => amount ?? '0'),
    expenseDeducted: namedDeduction,
    categoryId: typed.optional(typed.picked()),
    creditDeducted: namedDeduction,
    creditorId: typed.optional(typed.picked()),
    currency: typed.picked(),
    buyerId: typed.optional(typed.picked()),
    accountId: typed.optional(typed.picked()),
    paidOn: typed.optional(typed.day(today)),
  });
}

function workingOf(bill: BillTerms): WorkingLine[] {
  const { gross, received, carried } = billFigures(bill);
  const line = (id: 'milkMoney' | 'received' | 'carried', amount: string): WorkingLine => ({
    id,
    title: { key: `farm.${id}` },
    money: { amount, currency: bill.currency },
  });
  const outcome = carried === '0' ? line('received', received) : line('carried', carried);
  return [...(gross === received ? [] : [line('milkMoney', gross)]), { ...outcome, sum: 'total' }];
}

export function MilkBillForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const title = useWords().t(id ? 'farm.editBill' : 'farm.newBill');
  return (
    <RecordPage title={title} query={useFirstAnswer(useNextMilkBillQuery())}>
      {(next) => <BillForm id={id} title={title} next={next} />}
    </RecordPage>
  );
}

function BillForm({ id, title, next }: { id?: string; title: string; next: NextMilkBill }) {
  const { t, say } = useWords();
  const ask = useAsk();
  const settings = useSettings();
  const today = useToday();
  const [findOverlap] = useLazyOverlappingBillQuery();
  const [save] = useSaveMilkBillMutation();
  const countedSince = useCountedSince();
  const asksPaidOn = ({ hasPaidOn, accountId, toDate }: { hasPaidOn: boolean; accountId: string; toDate: Day }) =>
    hasPaidOn || countedSince(accountId, toDate);

  return (
    <RecordForm
      table={milkBills}
      id={id}
      title={title}
      initial={(row) => {
        const { litres, rate, currency = settings.currency, buyerId, accountId } = row ?? next;
        return {
          ...periodValues(row ?? next, row?.loggedLitres),
          litres: proposedLitres(litres),
          byTotal: row ? !!row.total : next.byTotal,
          rate: rate ?? '',
          total: row?.total ?? '',
          deductions: row && row.deductions !== '0' ? row.deductions : '',
          expenseDeducted: row?.expenseDeducted ?? '',
          categoryId: row?.categoryId ?? next.categoryId,
          creditDeducted: row?.creditDeducted ?? '',
          creditorId: row?.creditorId ?? '',
          currency,
          buyerId: buyerId ?? '',
          accountId: accountId ?? '',
          paidOn: row ? (row.paidOn ?? '') : today,
          hasPaidOn: !!row?.paidOn,
        };
      }}
      rules={(values) => rulesFor(values, today)}
      onSave={async (bill, values) => {
        const period = periodOf(values);
        const other = await findOverlap({ ...period, id }).unwrap();
        const question = { title: t('farm.overlapQuestion'), confirm: t('farm.saveAnyway') };
        if (other && !(await ask({ ...question, message: say(overlapPhrase(other)) }))) return null;
        const paidOn = asksPaidOn(values) ? bill.paidOn : null;
        return save({ ...bill, ...period, id, paidOn, overlapAccepted: !!other }).unwrap();
      }}
    >
      {({ values, set }) => {
        const bill = rulesFor(values, today).safeParse(values).data;
        return (
          <>
            <BillPeriodInputs id={id} />
            {values.byTotal ? (
              <AmountInput name="total" label={t('farm.of_milkBills_total')} hint={t('farm.totalHint')} small />
            ) : (
              <AmountInput name="rate" label={t('farm.rate')} small />
            )}
            <Button
              kind="text"
              icon="swap-horizontal"
              label={t(values.byTotal ? 'farm.byRate' : 'farm.byTotal')}
              onPress={() => set({ byTotal: !values.byTotal })}
            />
            <DeductionInputs />
            {bill && <Working lines={workingOf(bill)} />}
            <PersonInput name="buyerId" label={t('farm.buyer')} optional />
            <AccountInput />
            {asksPaidOn(values) && <DayInput name="paidOn" label={t('farm.of_milkBills_paidOn')} optional />}
          </>
        );
      }}
    </RecordForm>
  );
}
