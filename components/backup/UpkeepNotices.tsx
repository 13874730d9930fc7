import { Notice } from '@/components/ui';
import { useBook } from '@/context/BookContext';
import { useUpkeep } from '@/context/UpkeepContext';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';

/** Damage to the book, or why the copies that the app makes by itself are not being made. */
export function UpkeepNotices() {
  const { t } = useWords();
  const { repair } = useBook();
  const { damaged, failures, retry } = useUpkeep();
  if (damaged)
    return <Notice tone="danger" text={t('backup.damaged')} action={{ label: t('repair.repair'), onPress: repair }} />;

  const texts = new Set<TextKey>();
  for (const job of ['snapshot', 'folder'] as const) {
    const cause = failures[job]?.key;
    if (cause === 'errors.diskFull') texts.add('backup.noRoom');
    else if (cause) texts.add(cause === 'backup.passphraseLost' ? cause : `backup.${job}Failed`);
  }
  return [...texts].map((text) => (
    <Notice key={text} tone="warn" text={t(text)} action={{ label: t('common.retry'), onPress: retry }} />
  ));
}
