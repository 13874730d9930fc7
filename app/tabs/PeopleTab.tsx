import { Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

export function PeopleTab() {
  return (
    <Page tab title={useWords().t('common.people')}>
      {null}
    </Page>
  );
}
