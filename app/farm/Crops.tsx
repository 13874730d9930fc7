import { CropRow } from '@/components/farm/CropRow';
import { ListButtons } from '@/components/records/ListButtons';
import { EmptyList, ListPage } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useCropsInfiniteQuery } from '@/store/farm';

export function Crops() {
  const { t } = useWords();
  const go = useGo();
  const add = { label: t('farm.addCrop'), onPress: () => go.to({ screen: 'CropForm' }) };
  return (
    <ListPage
      title={t('farm.crops')}
      actions={<ListButtons table="crops" add={add} />}
      query={useCropsInfiniteQuery()}
      heading={({ sownOn }) => sownOn.slice(0, 4)}
      row={(crop) => <CropRow crop={crop} />}
      empty={<EmptyList icon="mdi:sprout" title={t('farm.noCrops')} hint={t('farm.noCropsHint')} action={add} />}
    />
  );
}
