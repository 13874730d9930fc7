import { CropList } from '@/components/farm/CropList';
import { RecordMenu } from '@/components/records/RecordMenu';
import { RecordPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { areaPhrase } from '@/rules/farm';
import { useFieldQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Field({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  return (
    <RecordPage title={t('farm.field')} query={useFieldQuery(id)}>
      {(field) => (
        <CropList
          fieldId={id}
          title={field.name}
          subtitle={say([areaPhrase(field.areaAcres), field.location])}
          actions={<RecordMenu record={{ table: 'fields', id }} edit={{ screen: 'FieldForm', params: { id } }} />}
        />
      )}
    </RecordPage>
  );
}
