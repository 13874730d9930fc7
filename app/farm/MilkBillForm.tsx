import { z } from 'zod';

import { BillLitresInput, proposedLitres } from '@/components/farm/BillLitresInput';
import { AmountInput, DayInput, RecordForm } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { Notice, RecordPage, Working } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { billAmount } from '@/rules/milk';
import { typed } from '@/rules/typed';
import { milkBills } from '@/schema';
import type { NextMilkBill } from '@/services/farm/milkBills';
import {
  useLazyOverlappingBillQuery,
  useNextMilkBillQuery,
  useOverlappingBillQuery,
  useSaveMilkBillMutation,
} from '@/store/farm';
import type { Day, DayRange } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';
import type { ScreenProps } from '@/types/routes';

const rulesFor = (currency: string, today: Day) =>
  z.object({
    fromDate: typed.day(today),
    toDate: typed.day(today),
    litres: typed.number(),
    rate: typed.amount(currency),
    deductions: typed.optional(typed.amount(currency, { zero: true })).transform((amount) => amount ?? '0'),
    currency: typed.picked(),
    buyerId: typed.optional(typed.picked()),
  });

const overlapPhrase = ({ from, to }: DayRange): Phrase => ({
  key: 'farm.overlap',
  values: { from: { day: from }, to: { day: to } },
});

export function MilkBillForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const title = useWords().t(id ? 'farm.editBill' : 'farm.newBill');
  return (
    <RecordPage title={title} query={useNextMilkBillQuery()}>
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

  return (
    <RecordForm
      table={milkBills}
      id={id}
      title={title}
      initial={(row) => {
        const { fromDate, toDate, litres, rate = '', currency = settings.currency, buyerId } = row ?? next;
        const deductions = row?.deductions ?? '';
        return { fromDate, toDate, litres: proposedLitres(litres), rate, deductions, currency, buyerId: buyerId ?? '' };
      }}
      rules={({ currency }) => rulesFor(currency, today)}
      onSave={async (bill) => {
        const other = await findOverlap({ from: bill.fromDate, to: bill.toDate, id }).unwrap();
        const question = { title: t('farm.overlapQuestion'), confirm: t('farm.saveAnyway') };
        if (other && !(await ask({ ...question, message: say(overlapPhrase(other)) }))) return null;
        return save({ ...bill, id, overlapAccepted: !!other }).unwrap();
      }}
    >
      {({ values }) => {
        const bill = rulesFor(values.currency, today).safeParse(values).data;
        return (
          <>
            <DayInput name="fromDate" label={t('farm.fromDate')} />
            <DayInput name="toDate" label={t('farm.toDate')} />
            <OverlapNotice from={values.fromDate} to={values.toDate} id={id} />
            <BillLitresInput />
            <AmountInput name="rate" label={t('farm.rate')} small />
            <AmountInput name="deductions" label={t('farm.deductions')} currency={values.currency} optional small />
            {bill && (
              <Working
                lines={[
                  {
                    id: 'net',
                    title: t('common.income'),
                    money: { amount: billAmount(bill), currency: bill.currency },
                    sum: 'total',
                  },
                ]}
              />
            )}
            <PersonInput name="buyerId" label={t('farm.buyer')} optional />
          </>
        );
      }}
    </RecordForm>
  );
}

function OverlapNotice(period: DayRange & { id?: string }) {
  const { say } = useWords();
  const { currentData: other } = useOverlappingBillQuery(period);
  return other ? <Notice tone="warn" text={say(overlapPhrase(other))} /> : null;
}
