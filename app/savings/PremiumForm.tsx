import { RecordForm } from '@/components/form';
import { PremiumInputs, premiumRules } from '@/components/savings/PremiumSheet';
import { useWords } from '@/hooks/useWords';
import { premiums } from '@/schema';
import { useRecordLineQuery } from '@/store/records';
import { useEditPremiumMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

export function PremiumForm({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const { data: line } = useRecordLineQuery({ table: 'premiums', id });
  const [save] = useEditPremiumMutation();
  return (
    <RecordForm
      table={premiums}
      id={id}
      title={t('savings.editPremium')}
      subtitle={say(line?.title)}
      initial={(row) => ({ ...row!, accountId: row!.accountId ?? '' })}
      rules={premiumRules}
      onSave={(paid) => save({ ...paid, id }).unwrap()}
    >
      {({ values }) => <PremiumInputs currency={values.currency} />}
    </RecordForm>
  );
}
