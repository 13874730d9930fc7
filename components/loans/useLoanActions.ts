import type { MenuAction } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useHandoff } from '@/hooks/useHandoff';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import type { Words } from '@/locales/words';
import { sum } from '@/rules/decimal';
import { isInterestFree, spokenRate } from '@/rules/loan';
import type { DebtDetail } from '@/services/loans/detail';
import { usePhotoIdsQuery } from '@/store/photos';

function balanceMessage({ t, say, day }: Words, { debt, balance, person, asOf }: DebtDetail) {
  const money = (amount: string) => ({ amount, currency: debt.currency });
  const extras = debt.changes.flatMap(({ date, extra }) => (extra && date <= asOf ? extra : []));
  const rate = { ratePct: balance.ratePct, rateUnit: debt.rateUnit };
  const parts = t('loans.split', { interest: money(balance.interest), principal: money(balance.principal) });
  return [
    t('loans.greeting', { name: person?.name ?? '' }),
    t(`loans.message_${debt.direction}`, {
      start: t(extras.length > 0 ? 'loans.receivedSince' : 'loans.receivedOn', { day: day(debt.startDate) }),
      principal: money(sum([debt.principal, ...extras])),
      day: day(asOf),
      outstanding: money(balance.outstanding),
    }),
    ...(balance.interest === '0' ? [] : [say([parts, isInterestFree(rate) ? null : spokenRate(rate, debt.currency)])]),
    t('loans.thanks'),
  ].join('\n');
}

function useStatementActions({ debt, asOf }: DebtDetail): MenuAction[] {
  const { t } = useWords();
  const statement = { kind: 'loan', loanId: debt.id, asOf } as const;
  const actions = usePrintActions(statement);
  const [, shareWithPhotos] = usePrintActions({ ...statement, withPhotos: true });
  const hasPhotos = !!usePhotoIdsQuery({ table: `${debt.kind}s`, id: debt.id }).data?.length;
  return hasPhotos ? [...actions, { ...shareWithPhotos!, icon: 'image', label: t('photos.withStatement') }] : actions;
}

/** Printing the statement and, for a loan, sharing its balance and opening its person. */
export function useLoanActions(detail: DebtDetail): MenuAction[] {
  const words = useWords();
  const go = useGo();
  const { shareText } = useHandoff();
  const { debt, person } = detail;
  const printActions = useStatementActions(detail);
  if (debt.kind !== 'loan') return printActions;
  const share = () => shareText(balanceMessage(words, detail));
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
