import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useAccountsQuery } from '@/store/money';

/** Marks a gift as paid by UPI, and moves it from the cash to a bank or wallet if the family keeps one. */
export function UpiChip() {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<{ byUpi: boolean; accountId: string }>();
  const { data: accounts = [] } = useAccountsQuery();
  const banks = accounts.filter(({ kind, closed }) => kind !== 'cash' && !closed);
  const bank = banks.find(({ id }) => id === values.accountId) ?? banks[0];
  const toggle = () =>
    setValues((current) => ({ ...current, byUpi: !current.byUpi, accountId: current.byUpi ? '' : (bank?.id ?? '') }));
  return (
    <Chip
      role="switch"
      icon="qr-code"
      label={t('moi.upi')}
      chosen={values.byUpi}
      style={styles.chip}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 0, minHeight: 52 } });
