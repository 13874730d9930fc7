import { z } from 'zod';

import { AccountInput, AmountInput, NoteInput, RecentDayInput, RecordForm } from '@/components/form';
import { AppText, EmptyList, Page, RecordPage } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { transfers } from '@/schema';
import { useAccountsQuery, useSaveTransferMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

/** A new one starts as a withdrawal of cash, from `accountId` or else the first account. */
export function TransferForm({ route }: ScreenProps<{ id?: string; accountId?: string } | undefined>) {
  const { id, accountId } = route.params ?? {};
  const { t } = useWords();
  const go = useGo();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveTransferMutation();
  const title = t('money.moveMoney');

  return (
    <RecordPage title={title} query={useAccountsQuery()}>
      {(accounts) => {
        const from = accountId ?? accounts.find(({ closed }) => !closed)?.id;
        if (!id && !from) {
          const add = { label: t('money.newAccount'), onPress: () => go.to({ screen: 'AccountForm' }) };
          return (
            <Page title={title}>
              <EmptyList icon="swap-horizontal" title={t('money.needsAccount')} action={add} />
            </Page>
          );
        }
        return (
          <RecordForm
            table={transfers}
            id={id}
            title={title}
            initial={(row) => ({
              amount: row?.amount ?? '',
              currency: row?.currency ?? settings.currency,
              fromAccountId: (row ? row.fromAccountId : from) ?? '',
              toAccountId: row?.toAccountId ?? '',
              date: row?.date ?? today,
              note: row?.note ?? '',
            })}
            rules={({ currency }) =>
              z.object({
                amount: typed.amount(currency),
                currency: typed.picked(),
                fromAccountId: typed.optional(typed.picked()),
                toAccountId: typed.optional(typed.picked()),
                date: typed.day(today),
                note: typed.text(),
              })
            }
            onSave={(transfer) => save({ ...transfer, id }).unwrap()}
          >
            <AmountInput autoFocus={!id} />
            <AccountInput name="fromAccountId" label={t('money.of_fromAccount')} />
            <AccountInput name="toAccountId" label={t('money.of_toAccount')} />
            <RecentDayInput />
            <NoteInput />
            <AppText size="label" color="soft">
              {t('money.transferHint')}
            </AppText>
          </RecordForm>
        );
      }}
    </RecordPage>
  );
}
