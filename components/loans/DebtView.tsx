import { useMemo, useState } from 'react';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import {
  Button,
  Chip,
  EntryRow,
  LineRow,
  ListPage,
  Row,
  SectionTitle,
  Tag,
  WorkingRow,
  type MenuAction,
} from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { signOf } from '@/rules/decimal';
import { costPhrase } from '@/rules/loan';
import { formatMoney } from '@/rules/money';
import type { DebtDetail } from '@/services/loans/detail';
import type { DebtWorkingLine } from '@/services/loans/working';
import { useReopenDebtMutation } from '@/store/loans';
import type { Day } from '@/types/calendar';

import { AsOfChips } from './AsOfChips';
import { debtName } from './debtName';
import { DebtNotices } from './DebtNotices';
import { DEBT_SHEETS } from './DebtSheets';
import { DebtSummary } from './DebtSummary';
import { useLoanActions } from './useLoanActions';

const bearsInterest = ({ balance }: DebtDetail) => signOf(balance.ratePct) > 0;

function useHeader(detail: DebtDetail) {
  const { debt, person, balance, asOf } = detail;
  const { t, say, day } = useWords();
  const isToday = asOf === useToday();
  const pledge = debt.kind === 'pledge';
  return {
    title: debtName(detail) || t('loans.unknownPerson'),
    subtitle: say(pledge ? [t('loans.pledge'), debt.lender] : [t(`loans.${debt.direction}`), person?.village]),
    hero: {
      label: isToday ? t(`loans.today_${pledge ? 'pledge' : debt.direction}`) : t('loans.dueAsOf', { day: day(asOf) }),
      figure: formatMoney({ amount: balance.outstanding, currency: debt.currency }),
      tags: (
        <>
          <Tag tone="band" label={say(costPhrase(debt, balance.ratePct, debt.plan))} />
          {bearsInterest(detail) && <Tag tone="band" label={t(`loans.${debt.interestType}`)} />}
        </>
      ),
    },
  };
}

function StepRow({ line }: { line: DebtWorkingLine }) {
  const { say } = useWords();
  const go = useGo();
  if (line.money) return <WorkingRow line={line} />;
  const { title, notes, link } = line;
  return <EntryRow title={say(title)} detail={say(notes)} onPress={link && (() => go.to(link))} />;
}

interface DebtViewProps {
  detail: DebtDetail;
  onAsOf(day?: Day): void;
  refetch(): unknown;
}

/** The page of a loan or a pledge. */
export function DebtView({ detail, onAsOf, refetch }: DebtViewProps) {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const large = useLargeText();
  const header = useHeader(detail);
  const loanActions = useLoanActions(detail);
  const [reopenDebt] = useReopenDebtMutation();
  const [sheet, setSheet] = useState<keyof typeof DEBT_SHEETS | null>(null);
  const lines = useMemo(() => [...detail.working, ...detail.uncounted], [detail]);

  const { debt, running: open } = detail;
  const { id, kind } = debt;
  const pledge = kind === 'pledge';
  const to = (screen: 'RepaymentForm' | 'TopUpForm' | 'NewRateForm' | 'Schedule') => () =>
    go.to({ screen, params: { debtId: id } });
  const repay: MenuAction = {
    icon: 'add',
    label: t(pledge ? 'loans.partPayment' : `loans.addRepayment_${debt.direction}`),
    onPress: to('RepaymentForm'),
  };
  const close = { label: t(`loans.close_${kind}`), onPress: () => setSheet('close') };
  const topUp: MenuAction = {
    icon: 'mdi:hand-coin',
    label: t(`loans.topUp_${debt.direction}`),
    onPress: to('TopUpForm'),
  };
  const chips: (MenuAction | false | null)[] = [
    pledge && repay,
    pledge
      ? { icon: 'refresh', label: t('loans.renew'), onPress: () => setSheet('renew') }
      : { icon: 'checkmark-done', label: t('loans.settle'), onPress: () => setSheet('settle') },
    topUp,
    { icon: 'swap-vertical', label: t('loans.changeTheRate'), onPress: to('NewRateForm') },
    debt.plan && { icon: 'list', label: t('loans.schedule'), onPress: to('Schedule') },
  ];
  const OpenSheet = sheet && DEBT_SHEETS[sheet];

  function footer() {
    if (debt.closedOn)
      return (
        <Button
          kind="outline"
          icon="refresh"
          label={t('loans.reopen')}
          onPress={() => act(reopenDebt(id), t('loans.reopened'))}
        />
      );
    if (!open) return null;
    if (pledge) return <Button icon="mdi:check-bold" label={t('loans.redeem')} onPress={() => setSheet('settle')} />;
    return (
      <>
        <Button {...repay} />
        {!large && <Button kind="text" {...close} />}
      </>
    );
  }

  return (
    <ListPage
      {...header}
      actions={
        <RecordMenu
          record={{ table: `${kind}s`, id }}
          edit={{ screen: pledge ? 'PledgeForm' : 'LoanForm', params: { id } }}
          actions={[
            !open && repay,
            !open && !debt.closedOn && topUp,
            open && { icon: 'close-circle', ...close },
            ...loanActions,
          ]}
        />
      }
      footer={footer()}
      rowsInView={6}
      query={{ data: lines, refetch }}
      heading={(line) => ('icon' in line ? t('loans.uncounted') : '')}
      row={(line) => ('icon' in line ? <LineRow line={line} /> : <StepRow line={line} />)}
      empty={null}
    >
      <DebtNotices detail={detail} />
      <DebtSummary detail={detail} />
      {open && <Row wrap>{chips.map((action) => action && <Chip key={action.label} {...action} />)}</Row>}
      <RecordPhotos table={`${kind}s`} id={id} />
      <SectionTitle
        title={t('loans.working')}
        aside={bearsInterest(detail) ? t(`loans.${debt.dayCount}`) : undefined}
      />
      <AsOfChips asOf={detail.asOf} start={debt.startDate} onChange={onAsOf} />
      {OpenSheet && <OpenSheet debt={debt} name={header.title} onClose={() => setSheet(null)} />}
    </ListPage>
  );
}
