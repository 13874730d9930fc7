// How a loan or a pledge is repaid.
import { useFormikContext } from 'formik';
import { z } from 'zod';

import { AmountInput, ChoiceInput, DayInput, NumberInput } from '@/components/form';
import { Notice } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { abs, signOf, sum } from '@/rules/decimal';
import {
  editedLoan,
  INSTALMENT_PERIODS,
  instalmentCost,
  MAX_RATE_PCT,
  MOST_INSTALMENTS,
  movedPaidUpTo,
  paidUpToOf,
  paymentsUpTo,
  periodAfter,
  suggestedInstalment,
  typedRepayments,
  upFrontOf,
  usualDayCount,
  type Instalments,
  type Loan,
  type LoanTerms,
  type Plan,
} from '@/rules/loan';
import { typed } from '@/rules/typed';
import type { Debt } from '@/services/loans/debts';
import type { Day } from '@/types/calendar';

import { rateRules, type RateValues } from './RateInputs';
import { useSuggestion } from './useSuggestion';

const KINDS = ['atTheEnd', 'monthlyInterest', 'instalments'] as const;

export const planValues = (saved: Debt | null) => ({
  planKind: (saved?.planKind ?? 'atTheEnd') as (typeof KINDS)[number],
  instalment: saved?.instalment ?? '',
  instalmentCount: String(saved?.instalmentCount ?? ''),
  instalmentEvery: saved?.instalmentEvery ?? 'month',
  firstInstalmentOn: saved?.firstInstalmentOn ?? '',
  paidUpTo: (saved && paidUpToOf(saved)) ?? '',
  upFront: (saved && upFrontOf(saved)?.amount) ?? '',
  accountId: saved?.accountId ?? '',
});

type PlanValues = ReturnType<typeof planValues> & RateValues & { currency: string };

export function planRules({ planKind, currency }: Pick<PlanValues, 'planKind' | 'currency'>) {
  const forInstalments = <Value,>(rule: z.ZodType<Value, string>): z.ZodType<Value | null, string> =>
    planKind === 'instalments' ? rule : z.string().transform(() => null);
  return {
    ...rateRules,
    // Kandhu and flat finance name no rate.
    ratePct:
      planKind === 'instalments'
        ? typed.optional(rateRules.ratePct).transform((rate) => rate ?? '0')
        : rateRules.ratePct,
    planKind: z.enum(KINDS).transform((kind) => (kind === 'atTheEnd' ? null : kind)),
    instalment: forInstalments(typed.amount(currency)),
    instalmentCount: forInstalments(typed.whole(1, MOST_INSTALMENTS)),
    instalmentEvery: forInstalments(z.enum(INSTALMENT_PERIODS)),
    firstInstalmentOn: forInstalments(typed.day()),
    paidUpTo: typed.optional(typed.day()),
    upFront: typed.optional(typed.amount(currency)),
    accountId: typed.optional(typed.picked()),
  };
}

interface PlanInputsProps extends Pick<LoanTerms, 'startDate' | 'interestType'> {
  saved: Debt | null;
  /** As typed. */
  principal: string;
}

/** The loan that the form would save, once enough of it is filled in. An instalment that is not yet typed is 0. */
function loanInForm({ saved, ...terms }: PlanInputsProps, values: PlanValues, today: Day): Loan | null {
  const rules = planRules(values);
  const read = z
    .object({ ...rules, principal: typed.amount(values.currency), instalment: rules.instalment.catch('0') })
    .safeParse({ ...values, ...terms }).data;
  if (!read?.planKind || Number(read.ratePct) > MAX_RATE_PCT) return null;
  const { planKind: kind, instalment: amount, instalmentCount: count, instalmentEvery: every } = read;
  const plan = { kind, amount, count, every, firstDate: read.firstInstalmentOn } as Plan;
  return editedLoan(saved, { ...terms, ...read, currency: values.currency, plan }, today);
}

function Cost({ loan, plan }: { loan: Loan; plan: Instalments }) {
  const { t } = useWords();
  const cost = plan.amount === '0' ? null : instalmentCost(loan, plan);
  if (!cost) return null;
  const money = (amount: string) => ({ amount, currency: loan.currency });
  const values = { total: money(cost.total), charge: money(abs(cost.charge)), rate: cost.yearlyPct };
  const key = (['costShort', 'costNothing', 'cost'] as const)[signOf(cost.charge) + 1]!;
  return <Notice tone={key === 'cost' ? 'warn' : 'info'} text={t(`loans.${key}`, values)} />;
}

function InstalmentInputs({ loan, startDate }: { loan: Loan | null; startDate: Day }) {
  const { t } = useWords();
  const { currency, instalmentEvery } = useFormikContext<PlanValues>().values;
  const plan = loan?.plan?.kind === 'instalments' ? loan.plan : null;
  useSuggestion('firstInstalmentOn', periodAfter(startDate, instalmentEvery));
  useSuggestion('instalment', loan && plan && suggestedInstalment(loan, plan));
  return (
    <>
      <ChoiceInput
        name="instalmentEvery"
        label={t('loans.of_instalmentEvery')}
        options={INSTALMENT_PERIODS.map((value) => ({ value, label: t(`loans.is_${value}`) }))}
      />
      <NumberInput name="instalmentCount" label={t('loans.of_instalmentCount')} inputMode="numeric" />
      <AmountInput name="instalment" label={t('loans.of_instalment')} currency={currency} small />
      {loan && plan && <Cost loan={loan} plan={plan} />}
      <DayInput name="firstInstalmentOn" label={t('loans.of_firstInstalmentOn')} />
    </>
  );
}

function PaidUpToInput({ loan }: { loan: Loan | null }) {
  const { t } = useWords();
  const { paidUpTo, currency } = useFormikContext<PlanValues>().values;
  const paid = loan && paidUpTo ? paymentsUpTo(loan, paidUpTo).map(({ amount }) => amount) : null;
  const hint = paid
    ? t('loans.paidUpToMeans', { count: paid.length, total: { amount: sum(paid), currency } })
    : t('loans.paidUpToHint');
  return <DayInput name="paidUpTo" label={t('loans.paidUpTo')} optional hint={hint} />;
}

export function PlanInputs(props: PlanInputsProps) {
  const { t } = useWords();
  const today = useToday();
  const { values, initialValues } = useFormikContext<PlanValues>();
  const { saved, startDate } = props;
  const loan = loanInForm(props, values, today);
  const instalments = values.planKind === 'instalments';

  // A loan that is given a plan later keeps its day count, and so its figures.
  const monthly = instalments ? values.instalmentEvery === 'month' : values.planKind === 'monthlyInterest';
  useSuggestion('dayCount', monthly && !saved ? 'calendar' : usualDayCount(values.rateUnit));

  useSuggestion('paidUpTo', saved && loan && values.paidUpTo ? movedPaidUpTo(saved, loan, today) : null);
  const hasFallen = (instalments ? values.firstInstalmentOn : periodAfter(startDate, 'month')) <= today;
  const isTypedIn = !!saved && typedRepayments(saved).some(({ part }) => part !== 'principal');
  const asksPaidUpTo = values.paidUpTo || initialValues.paidUpTo || (hasFallen && !isTypedIn);
  return (
    <>
      <ChoiceInput
        name="planKind"
        label={t('loans.howRepaid')}
        segments
        options={KINDS.map((value) => ({ value, label: t(`loans.is_${value}`) }))}
      />
      {instalments && <InstalmentInputs loan={loan} startDate={startDate} />}
      {values.planKind !== 'atTheEnd' && asksPaidUpTo ? <PaidUpToInput loan={loan} /> : null}
    </>
  );
}

export function UpFrontInput() {
  const { t } = useWords();
  const { currency } = useFormikContext<PlanValues>().values;
  return (
    <AmountInput
      name="upFront"
      label={t('loans.upFront')}
      hint={t('loans.upFrontHint')}
      currency={currency}
      optional
      small
    />
  );
}
