import { z } from 'zod';

import { AccountInput, AmountInput, MoreInputs, RecentDayInput, RecordForm, SwitchInput } from '@/components/form';
import { CountCheck } from '@/components/money/CountCheck';
import { AppText } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { accountCounts } from '@/schema';
import { useSaveCountMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function AccountCountForm({
  route,
}: ScreenProps<{ id?: string; accountId?: string; currency?: string } | undefined>) {
  const { id, accountId, currency } = route.params ?? {};
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveCountMutation();
  return (
    <RecordForm
      table={accountCounts}
      id={id}
      title={t('money.count')}
      initial={(row) => ({
        amount: row?.amount ?? '',
        currency: row?.currency ?? currency ?? settings.currency,
        accountId: row?.accountId ?? accountId ?? '',
        date: row?.date ?? today,
        overdrawn: row?.overdrawn ?? false,
        assetId: '',
        createdAt: row?.createdAt,
      })}
      rules={(values) =>
        z.object({
          amount: typed.amount(values.currency, { zero: true }),
          currency: typed.picked(),
          accountId: typed.optional(typed.picked()),
          date: typed.day(today),
          overdrawn: z.boolean(),
          assetId: typed.optional(typed.picked()),
        })
      }
      onSave={(count) => save({ ...count, id }).unwrap()}
    >
      <AmountInput autoFocus={!id} />
      <CountCheck id={id} />
      <AppText size="label" color="soft">
        {t('money.countHint')}
      </AppText>
      <AccountInput />
      <RecentDayInput />
      <MoreInputs names={['overdrawn']}>
        <SwitchInput name="overdrawn" label={t('money.of_overdrawn')} />
      </MoreInputs>
    </RecordForm>
  );
}
