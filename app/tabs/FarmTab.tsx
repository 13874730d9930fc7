import { Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

export function FarmTab() {
  return (
    <Page tab title={useWords().t('common.farm')}>
      {null}
    </Page>
  );
}
