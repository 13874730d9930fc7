import { CropList } from '@/components/farm/CropList';
import { useWords } from '@/hooks/useWords';

export function Crops() {
  return <CropList title={useWords().t('farm.crops')} />;
}
