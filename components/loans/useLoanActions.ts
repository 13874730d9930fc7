import type { MenuAction } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useReport } from '@/context/OutcomeContext';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import type { Words } from '@/locales/words';
import { spokenRate } from '@/rules/loan';
import type { DebtDetail } from '@/services/loans/detail';
import { faultOf } from '@/utils/refusal';

function balanceMessage({ t, say, day }: Words, { debt, balance, person, asOf }: DebtDetail) {
  const money = (amount: string) => ({ amount, currency: debt.currency });
  const parts = t('loans.split', { interest: money(balance.interest), principal: money(balance.principal) });
  return [
    t('loans.greeting', { name: person?.name ?? '' }),
    t(`loans.message_${debt.direction}`, {
      start: day(debt.startDate),
      principal: money(debt.principal),
      day: day(asOf),
      outstanding: money(balance.outstanding),
    }),
    ...(balance.interest === '0' ? [] : [say([parts, spokenRate(debt, debt.currency)])]),
    t('loans.thanks'),
  ].join('\n');
}

/** Printing the statement and, for a loan, sharing its balance and opening its person. */
export function useLoanActions(detail: DebtDetail): MenuAction[] {
  const words = useWords();
  const go = useGo();
  const report = useReport();
  const { handoff } = useDevice();
  const { debt, person, asOf } = detail;
  const printActions = usePrintActions({ kind: 'loan', loanId: debt.id, asOf });
  if (debt.kind !== 'loan') return printActions;
  const share = () =>
    handoff
      .shareText(balanceMessage(words, detail))
      .catch((error) => report({ message: faultOf(error), failed: true }));
  return [
    { icon: 'chatbubble-ellipses', label: words.t('loans.shareBalance'), onPress: share },
    ...printActions,
    {
      icon: 'person',
      label: words.t('loans.openPerson'),
      onPress: () => go.to({ screen: 'Person', params: { id: person?.id ?? debt.personId } }),
    },
  ];
}
