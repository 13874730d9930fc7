import { useFormikContext } from 'formik';

import { useWords } from '@/hooks/useWords';
import { useAccountsQuery } from '@/store/money';

import { ChoiceInput, SwitchInput } from './ChoiceInput';

/** The account that money moved through: an id, or empty for cash. It appears only once there is a second account. */
export function AccountInput({ name = 'accountId', label }: { name?: string; label?: string }) {
  const { t } = useWords();
  const { values } = useFormikContext<Record<string, unknown>>();
  const { data = [] } = useAccountsQuery();
  const offered = data.filter(({ id, closed }) => !closed || id === values[name]);
  if (offered.length === 0) return null;
  const options = [
    { value: '', label: t('common.cash') },
    ...offered.map((account) => ({ value: account.id, label: account.name })),
  ];
  return <ChoiceInput name={name} label={label ?? t('common.account')} options={options} />;
}

/** The form's `payLater`, offered once `person` is filled, and its account unless the money is to be paid later. */
export function PaymentInputs({ person = 'personId' }: { person?: string }) {
  const { t } = useWords();
  const { values } = useFormikContext<Record<string, unknown>>();
  return (
    <>
      {values[person] ? (
        <SwitchInput name="payLater" label={t('common.payLater')} hint={t('common.payLaterHint')} />
      ) : null}
      {!(values[person] && values.payLater) && <AccountInput />}
    </>
  );
}
