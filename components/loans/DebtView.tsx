import { useMemo, useState } from 'react';

import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, Chip, LineRow, ListPage, Row, SectionTitle, Tag, WorkingRow, type MenuAction } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { isInterestFree, ratePhrase } from '@/rules/loan';
import { formatMoney } from '@/rules/money';
import type { DebtDetail } from '@/services/loans/detail';
import { useReopenDebtMutation } from '@/store/loans';
import type { Day } from '@/types/calendar';

import { AsOfChips } from './AsOfChips';
import { EndSheet, RenewSheet, type Ending } from './DebtSheets';
import { DebtSummary } from './DebtSummary';
import { useLoanActions } from './useLoanActions';

function useHeader({ debt, person, balance, asOf }: DebtDetail) {
  const { t, say, day } = useWords();
  const isToday = asOf === useToday();
  const pledge = debt.kind === 'pledge';
  return {
    title: pledge ? debt.item : person?.fullName || t('loans.unknownPerson'),
    subtitle: say(pledge ? [t('loans.pledge'), debt.lender] : [t(`loans.${debt.direction}`), person?.village]),
    hero: {
      label: isToday ? t(`loans.today_${pledge ? 'pledge' : debt.direction}`) : t('loans.dueAsOf', { day: day(asOf) }),
      figure: formatMoney({ amount: balance.outstanding, currency: debt.currency }),
      tags: (
        <>
          <Tag tone="band" label={say(ratePhrase(debt))} />
          {!isInterestFree(debt) && <Tag tone="band" label={t(`loans.${debt.interestType}`)} />}
        </>
      ),
    },
  };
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
  const [sheet, setSheet] = useState<Ending | 'renew' | null>(null);
  const lines = useMemo(() => [...detail.working, ...detail.uncounted], [detail]);

  const { debt, running: open } = detail;
  const { id, kind } = debt;
  const pledge = kind === 'pledge';
  const repay: MenuAction = {
    icon: 'add',
    label: t(pledge ? 'loans.partPayment' : `loans.addRepayment_${debt.direction}`),
    onPress: () => go.to({ screen: 'RepaymentForm', params: { debtId: id } }),
  };
  const close = { label: t(`loans.close_${kind}`), onPress: () => setSheet(pledge ? 'lapse' : 'writeOff') };
  const sheetProps = { debt, name: header.title, onClose: () => setSheet(null) };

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
    if (pledge) return <Button icon="mdi:check-bold" label={t('loans.redeem')} onPress={() => setSheet('redeem')} />;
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
          actions={[!open && repay, open && { icon: 'close-circle', ...close }, ...loanActions]}
        />
      }
      footer={footer()}
      rowsInView={6}
      query={{ data: lines, refetch }}
      heading={(line) => ('icon' in line ? t('loans.uncounted') : '')}
      row={(line) => ('icon' in line ? <LineRow line={line} /> : <WorkingRow line={line} />)}
      empty={null}
    >
      <DebtSummary detail={detail} />
      {pledge && open && (
        <Row wrap>
          <Chip {...repay} />
          <Chip icon="refresh" label={t('loans.renew')} onPress={() => setSheet('renew')} />
        </Row>
      )}
      <SectionTitle title={t('loans.working')} aside={isInterestFree(debt) ? undefined : t(`loans.${debt.dayCount}`)} />
      <AsOfChips asOf={detail.asOf} start={debt.startDate} onChange={onAsOf} />
      {sheet === 'renew' ? <RenewSheet {...sheetProps} /> : sheet && <EndSheet how={sheet} {...sheetProps} />}
    </ListPage>
  );
}
