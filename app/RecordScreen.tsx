import { useEffect } from 'react';

import { Gone, Loaded, Page } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { RecordRef } from '@/schema';
import { useRecordLineQuery } from '@/store/records';
import type { ScreenProps } from '@/types/routes';

/** Gives way to the record's own screen, or says that the record is gone. */
export function RecordScreen({ route }: ScreenProps<{ table: string; id: string }>) {
  const go = useGo();
  const query = useRecordLineQuery(route.params as RecordRef);
  const link = query.data?.link;

  useEffect(() => {
    if (link) go.replace(link);
  }, [go, link]);

  return (
    <Page title={useWords().t('common.appName')}>
      <Loaded query={query}>{() => !link && <Gone />}</Loaded>
    </Page>
  );
}
