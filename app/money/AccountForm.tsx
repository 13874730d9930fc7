import { z } from 'zod';

import { AmountInput, ChoiceInput, RecordForm, SwitchInput, TextInput } from '@/components/form';
import { SameAssetInput } from '@/components/money/SameAssetInput';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { ACCOUNT_KINDS, accounts } from '@/schema';
import { useSaveAccountMutation } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function AccountForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const settings = useSettings();
  const [save] = useSaveAccountMutation();
  return (
    <RecordForm
      table={accounts}
      id={id}
      title={t(id ? 'money.editAccount' : 'money.newAccount')}
      initial={(row) => ({
        name: row?.name ?? '',
        kind: row?.kind ?? 'bank',
        closed: row?.closed ?? false,
        amount: '',
        currency: settings.currency,
        assetId: '',
      })}
      rules={({ currency, assetId }) => {
        const amount = typed.amount(currency, { zero: true });
        return z.object({
          name: typed.name(),
          kind: z.enum(ACCOUNT_KINDS),
          closed: z.boolean(),
          amount: assetId ? amount : typed.optional(amount),
          currency: typed.picked(),
          assetId: typed.optional(typed.picked()),
        });
      }}
      onSave={({ amount, currency, assetId, ...account }) =>
        save({ ...account, id, opening: amount ? { amount, currency, assetId } : null }).unwrap()
      }
    >
      <TextInput name="name" label={t('common.name')} autoFocus={!id} />
      <ChoiceInput
        name="kind"
        segments
        options={ACCOUNT_KINDS.map((value) => ({ value, label: t(`money.is_${value}`) }))}
      />
      {id ? (
        <SwitchInput name="closed" label={t('money.of_accounts_closed')} hint={t('money.closedHint')} />
      ) : (
        <>
          <AmountInput small optional label={t('money.holdsNow')} />
          <SameAssetInput />
        </>
      )}
    </RecordForm>
  );
}
