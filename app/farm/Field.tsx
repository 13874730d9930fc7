import { SeasonRow } from '@/components/farm/SeasonRow';
import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, Card, EmptyList, LineRow, ListPage, RecordPage, SectionTitle } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { MoneyKind } from '@/schema';
import { useFieldQuery, useSeasonsInfiniteQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Field({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const go = useGo();
  const seasons = useSeasonsInfiniteQuery(id);
  const sown = !!seasons.data?.pages[0]?.items.length;
  const add = { label: t('farm.addCrop'), onPress: () => go.to({ screen: 'CropForm', params: { fieldId: id } }) };
  const addRent = (kind: MoneyKind, field: string) =>
    go.to({ screen: 'BillForm', params: { fieldId: id, kind, title: t('farm.rentOf', { field }) } });

  return (
    <RecordPage title={t('farm.field')} query={useFieldQuery(id)}>
      {({ name, detail, tenure, rents }) => (
        <ListPage
          title={name}
          subtitle={say(detail)}
          actions={<RecordMenu record={{ table: 'fields', id }} edit={{ screen: 'FieldForm', params: { id } }} />}
          footer={sown && <Button icon="add" {...add} />}
          query={seasons}
          rowsInView={4}
          row={(crop) => <SeasonRow crop={crop} />}
          empty={<EmptyList icon="mdi:sprout" title={t('farm.noCrops')} hint={t('farm.noCropsHint')} action={add} />}
        >
          {rents.length > 0 && (
            <Card rows>
              {rents.map((line) => (
                <LineRow key={line.id} line={line} />
              ))}
            </Card>
          )}
          {rents.length === 0 && tenure !== 'own' && (
            <Button
              kind="mint"
              icon="key"
              label={t('farm.addRent')}
              onPress={() => addRent(tenure === 'leasedIn' ? 'expense' : 'income', name)}
            />
          )}
          <RecordPhotos table="fields" id={id} />
          {sown && <SectionTitle title={t('farm.seasons')} aside={t('farm.allPerAcre')} />}
        </ListPage>
      )}
    </RecordPage>
  );
}
