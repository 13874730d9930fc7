import { RoundButton } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

export function SearchButton() {
  const go = useGo();
  return (
    <RoundButton icon="search" label={useWords().t('common.search')} onPress={() => go.to({ screen: 'Search' })} />
  );
}
