import { ListButtons } from '@/components/records/ListButtons';
import { Button, EmptyList, ListPage, type FrameProps } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useCropsInfiniteQuery } from '@/store/farm';

import { CropRow } from './CropRow';

/** A page of every crop, or of one field's. */
export function CropList({ fieldId, ...frame }: FrameProps & { fieldId?: string }) {
  const { t } = useWords();
  const go = useGo();
  const query = useCropsInfiniteQuery({ fieldId });
  const add = { label: t('farm.addCrop'), onPress: () => go.to({ screen: 'CropForm', params: { fieldId } }) };
  return (
    <ListPage
      actions={<ListButtons table="crops" add={add} />}
      footer={fieldId && query.data?.pages[0]?.items.length ? <Button icon="add" {...add} /> : null}
      query={query}
      heading={({ sownOn }) => sownOn.slice(0, 4)}
      row={(crop) => <CropRow crop={crop} />}
      empty={<EmptyList icon="mdi:sprout" title={t('farm.noCrops')} hint={t('farm.noCropsHint')} action={add} />}
      {...frame}
    />
  );
}
