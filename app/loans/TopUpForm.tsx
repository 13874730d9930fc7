import { z } from 'zod';

import { AccountInput, AmountInput, NoteInput, RecentDayInput, RecordForm } from '@/components/form';
import { debtName } from '@/components/loans/debtName';
import { AppText, RecordPage } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { loanChanges } from '@/schema';
import { useDebtDetailQuery, useSaveTopUpMutation } from '@/store/loans';
import type { ScreenProps } from '@/types/routes';

/** More money on a loan or a pledge, which is also how an overpayment is handed back. */
export function TopUpForm({ route }: ScreenProps<{ debtId: string; id?: string }>) {
  const { debtId, id } = route.params;
  const { t } = useWords();
  const today = useToday();
  const [save] = useSaveTopUpMutation();

  return (
    <RecordPage title={t('common.loan')} query={useDebtDetailQuery({ id: debtId })}>
      {(detail) => {
        const { direction, currency } = detail.debt;
        const overpaid = detail.balance.overpaid === '0' ? '' : detail.balance.overpaid;
        return (
          <RecordForm
            table={loanChanges}
            id={id}
            title={t(overpaid && !id ? 'loans.overpaidReturned' : `loans.extra_${direction}`)}
            subtitle={debtName(detail)}
            initial={(row) => ({
              extra: row?.extra ?? overpaid,
              date: row?.date ?? today,
              accountId: row?.accountId ?? '',
              note: row?.note ?? '',
            })}
            rules={() =>
              z.object({
                extra: typed.amount(currency),
                date: typed.day(today),
                accountId: typed.optional(typed.picked()),
                note: typed.text(),
              })
            }
            onSave={(topUp) => save({ ...topUp, debtId, id }).unwrap()}
          >
            <AmountInput name="extra" currency={currency} autoFocus={!id && !overpaid} />
            {!overpaid && (
              <AppText size="label" color="soft">
                {t('loans.topUpHint')}
              </AppText>
            )}
            <RecentDayInput />
            <AccountInput />
            <NoteInput />
          </RecordForm>
        );
      }}
    </RecordPage>
  );
}
