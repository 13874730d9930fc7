import { EmptyList } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

export function NoMatch() {
  const { t } = useWords();
  return <EmptyList icon="search" tone="plain" title={t('common.noMatch')} hint={t('search.noMatchHint')} />;
}
