export { editedLoan, movedPaidUpTo, paidUpToOf, replacesPlan, typedRepayments, upFrontOf, type LoanEdit } from './edit';
export { balanceOn, loanBalance, loanWorking } from './engine';
export { MOST_INSTALMENTS, instalmentCost, periodAfter, suggestedInstalment } from './instalments';
export { previewRepayment } from './preview';
export {
  MAX_RATE_PCT,
  arrearsPhrase,
  behindPhrase,
  costPhrase,
  isInterestFree,
  looksYearly,
  planPhrase,
  ratePhrase,
  spokenRate,
  turnPhrase,
  usualDayCount,
} from './rate';
export { loanSchedule, nextDue, paymentsUpTo, planPart, turnsUpTo, type NextDue, type Turn } from './schedule';
export {
  DAY_COUNTS,
  INSTALMENT_PERIODS,
  INTEREST_TYPES,
  RATE_UNITS,
  REPAYMENT_PARTS,
  type Accrual,
  type Change,
  type Instalments,
  type Loan,
  type LoanBalance,
  type LoanInput,
  type LoanTerms,
  type Payment,
  type Plan,
  type Rate,
  type Split,
  type Step,
} from './types';
