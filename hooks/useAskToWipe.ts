import { useAsk } from '@/context/AskContext';

import { useWords } from './useWords';

/** Asks twice whether to delete everything on this phone. */
export function useAskToWipe() {
  const { t } = useWords();
  const ask = useAsk();
  return async () =>
    (await ask({
      title: t('settings.wipeQuestion'),
      message: t('settings.noWayBack'),
      confirm: t('settings.wipe'),
      danger: true,
    })) &&
    ask({
      title: t('settings.wipeAgain'),
      message: t('settings.wipeAgainHint'),
      confirm: t('settings.wipeNow'),
      danger: true,
      cancelFirst: true,
    });
}
