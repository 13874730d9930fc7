import { useState } from 'react';

import { Labelled, PickField } from '@/components/ui';
import type { Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { CASH } from '@/schema';

import { AccountSheet, useImportAccounts } from './AccountSheet';

/** The account that a file goes into. A family with only cash is asked only about a statement. */
export function AccountChoice({
  preview: { reading, survey },
  onChange,
}: {
  preview: Preview;
  onChange(id: string): void;
}) {
  const { t } = useWords();
  const accounts = useImportAccounts();
  const [open, setOpen] = useState(false);
  if (reading.target !== 'transactions' || reading.namesAccounts || (!reading.statement && accounts.length < 2))
    return null;
  const { into, unchosen } = survey;
  const value = unchosen ? undefined : (into ?? CASH);
  const label = t('importing.account');
  return (
    <Labelled label={label} hint={unchosen && t(unchosen)}>
      <PickField
        label={label}
        text={accounts.find((account) => account.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <AccountSheet title={label} options={accounts} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}
