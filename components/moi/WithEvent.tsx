import type { ReactNode } from 'react';

import { Gone, Loaded, Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { MoiEventSummary } from '@/services/moi/events';
import { useMoiEventQuery } from '@/store/moi';

/** Draws a screen once its event is read, or says that it is gone. */
export function WithEvent({ id, children }: { id: string; children(event: MoiEventSummary): ReactNode }) {
  const { t } = useWords();
  const query = useMoiEventQuery(id);
  if (query.data) return children(query.data);
  return (
    <Page title={t('common.moi')}>
      <Loaded query={query}>{() => <Gone />}</Loaded>
    </Page>
  );
}
