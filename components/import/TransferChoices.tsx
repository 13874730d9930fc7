import { useState } from 'react';

import { AppText, Card, EntryRow, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { ImportPlan, Survey } from '@/services/import/plan';

import { AccountSheet, useImportAccounts } from './AccountSheet';
import type { AnswerProps } from './AnswerRow';

const ICONS = { cash: 'cash', wallet: 'phone-portrait', own: 'business' } as const;

/** "No", and "Yes" with each account that may be a transfer's other one. */
function useTransferOptions({ newAccounts }: ImportPlan) {
  const { t } = useWords();
  const accounts = useImportAccounts(newAccounts);
  return [
    { value: '', label: t('importing.noTransfer') },
    ...accounts.map(({ value, label }) => ({ value, label: t('importing.transferWith', { account: label }) })),
  ];
}

interface TransferSheetProps extends Pick<AnswerProps, 'onAnswer'> {
  plan: ImportPlan;
  markIds: string[];
  account?: string;
  otherAccount?: string;
  onClose(): void;
}

/** Marks rows as transfers between `account` and another. */
export function TransferSheet({ plan, markIds, account, otherAccount = '', onAnswer, onClose }: TransferSheetProps) {
  const { t } = useWords();
  const options = useTransferOptions(plan);
  return (
    <AccountSheet
      title={t('importing.transfers')}
      options={options.filter(({ value }) => value !== account)}
      value={otherAccount}
      onPick={(other) => onAnswer(Object.fromEntries(markIds.map((id) => [id, other || false])))}
      onClose={onClose}
    />
  );
}

/** Rows that read like transfers, such as ATM withdrawals, to be marked a kind at a time. */
export function TransferChoices({
  survey,
  plan,
  answers,
  onAnswer,
}: AnswerProps & { survey: Survey; plan: ImportPlan }) {
  const { t } = useWords();
  const options = useTransferOptions(plan);
  const [openHint, setOpenHint] = useState<string>();
  const groups = (survey.likelyTransfers ?? []).map((group) => ({
    ...group,
    otherAccount: String(answers[group.markIds[0]!] || ''),
  }));
  if (groups.length === 0) return null;
  const open = groups.find(({ hint }) => hint === openHint);
  return (
    <>
      <SectionTitle title={t('importing.transfers')} />
      <AppText size="label" color="soft">
        {t('importing.transfersHint')}
      </AppText>
      <Card rows testID="import-transfers">
        {groups.map(({ hint, markIds, otherAccount }) => (
          <EntryRow
            key={hint}
            icon={ICONS[hint]}
            title={t(`importing.rows_${hint}`, { number: formatNumber(markIds.length) })}
            detail={options.find(({ value }) => value === otherAccount)?.label}
            onPress={() => setOpenHint(hint)}
          />
        ))}
      </Card>
      {open && <TransferSheet {...open} plan={plan} onAnswer={onAnswer} onClose={() => setOpenHint(undefined)} />}
    </>
  );
}
