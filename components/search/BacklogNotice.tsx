import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useSearchBacklogQuery } from '@/store/search';

/** Says that results may be missing, for the short while after an import, a restore or a large sync. */
export function BacklogNotice() {
  const { t } = useWords();
  const { data: number } = useSearchBacklogQuery();
  return number ? <Notice icon="hourglass" text={t('search.backlog', { number })} /> : null;
}
