import { Button } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

export function DuesLink() {
  const go = useGo();
  return (
    <Button kind="mint" icon="calendar" label={useWords().t('loans.dues')} onPress={() => go.to({ screen: 'Dues' })} />
  );
}
