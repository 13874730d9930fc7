import { useState } from 'react';

import { AppText, Card, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { ImportPlan } from '@/services/import/plan';
import type { AddedRow, Answers } from '@/services/import/types';
import type { Phrase } from '@/types/phrase';

import { useImportAccounts } from './AccountSheet';
import { FileRow, lineOf } from './FileRow';
import { SomeRows } from './SomeRows';
import { TransferSheet } from './TransferChoices';

/** The records that the import adds, as they were understood, so that a wrong column or date is seen at a glance. */
export function RowsToAdd({ plan, onAnswer }: { plan: ImportPlan; onAnswer?(answers: Answers): void }) {
  const { t } = useWords();
  const accounts = useImportAccounts(plan.newAccounts);
  const [open, setOpen] = useState<AddedRow>();
  if (plan.rows.length === 0) return null;
  const markable = !!onAnswer && accounts.length > 1 && plan.rows.some(({ markId }) => markId);

  function routeOf({ record, account, otherAccount }: AddedRow): Phrase | undefined {
    if (!otherAccount) return undefined;
    const names = [account, otherAccount].map((id) => accounts.find(({ value }) => value === id)?.label);
    const [from = '', to = ''] = 'date' in record && record.kind === 'income' ? names.reverse() : names;
    return { key: 'money.fromTo', values: { from, to } };
  }

  return (
    <>
      <SectionTitle title={t('importing.rowsToAdd')} aside={formatNumber(plan.rows.length)} />
      {markable && (
        <AppText size="label" color="soft">
          {t('importing.markHint')}
        </AppText>
      )}
      <Card rows testID="import-rows">
        <SomeRows
          items={plan.rows}
          row={(row) => (
            <FileRow
              line={lineOf(row.record, routeOf(row))}
              onPress={markable && row.markId ? () => setOpen(row) : undefined}
            />
          )}
        />
      </Card>
      {open?.markId && onAnswer ? (
        <TransferSheet
          {...open}
          markIds={[open.markId]}
          plan={plan}
          onAnswer={onAnswer}
          onClose={() => setOpen(undefined)}
        />
      ) : null}
    </>
  );
}
