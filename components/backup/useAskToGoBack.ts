import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';

/** Asks before one of the app's own copies replaces the book. */
export function useAskToGoBack() {
  const { t } = useWords();
  const ask = useAsk();
  return (subject: string) =>
    ask({
      title: t('backup.replaceQuestion'),
      subject,
      message: t('backup.copyKept'),
      confirm: t('backup.replace'),
      danger: true,
    });
}
