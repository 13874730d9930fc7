import { useAsk } from '@/context/AskContext';

import { useWords } from './useWords';

/** Asks before typed text is dropped. True if the user will leave all the same. */
export function useAskToLeave() {
  const { t } = useWords();
  const ask = useAsk();
  return () =>
    ask({
      title: t('common.leaveQuestion'),
      message: t('common.leaveHint'),
      confirm: t('common.leave'),
      cancel: t('common.stay'),
      danger: true,
    });
}
