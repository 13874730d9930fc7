import { useState } from 'react';
import { z } from 'zod';

import { ChoiceInput, FormSheet, TextInput } from '@/components/form';
import { Button, PickSheet, type PickOption } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { ACCOUNT_KINDS, CASH } from '@/schema';
import { useAccountsQuery, useSaveAccountMutation } from '@/store/money';

import { withoutUndo } from './withoutUndo';

/** The cash, the book's accounts, and those that the import would make. */
export function useImportAccounts(unmade: { id: string; name: string }[] = []) {
  const { t } = useWords();
  const { data = [] } = useAccountsQuery();
  const names = new Map([...unmade, ...data].map(({ id, name }) => [id, name]));
  return [[CASH, t('common.cash')] as const, ...names].map(([value, label]) => ({ value, label }));
}

interface AccountSheetProps {
  title: string;
  options: PickOption<string>[];
  value?: string;
  onPick(value: string): void;
  onClose(): void;
}

/** Picks an account, or makes one. */
export function AccountSheet(props: AccountSheetProps) {
  const { t } = useWords();
  const [save] = useSaveAccountMutation();
  const [making, setMaking] = useState(false);
  if (!making) {
    const add = <Button kind="mint" icon="add" label={t('money.newAccount')} onPress={() => setMaking(true)} />;
    return <PickSheet {...props} footer={add} />;
  }
  return (
    <FormSheet
      title={t('money.newAccount')}
      initial={{ name: '', kind: 'bank' }}
      rules={() => z.object({ name: typed.name(), kind: z.enum(ACCOUNT_KINDS) })}
      onSave={async (account) => {
        const written = await save(account).unwrap();
        props.onPick(written.value);
        return withoutUndo(written);
      }}
      onClose={props.onClose}
    >
      <TextInput name="name" label={t('common.name')} />
      <ChoiceInput
        name="kind"
        segments
        options={ACCOUNT_KINDS.map((value) => ({ value, label: t(`money.is_${value}`) }))}
      />
    </FormSheet>
  );
}
