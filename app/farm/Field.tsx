import { CropList } from '@/components/farm/CropList';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Gone, Loaded, Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { areaPhrase } from '@/rules/farm';
import { useFieldQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Field({ route }: ScreenProps<'Field'>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const query = useFieldQuery(id);
  const field = query.data;
  if (!field)
    return (
      <Page title={t('farm.field')}>
        <Loaded query={query}>{() => <Gone />}</Loaded>
      </Page>
    );
  return (
    <CropList
      fieldId={id}
      title={field.name}
      subtitle={say([areaPhrase(field.areaAcres), field.location])}
      actions={<RecordMenu record={{ table: 'fields', id }} edit={{ screen: 'FieldForm', params: { id } }} />}
    />
  );
}
