import type { Settings } from '@/services/settings';
import { useSaveSettingsMutation } from '@/store/settings';

import { useAct } from './useAct';

export function useChangeSettings() {
  const act = useAct();
  const [save] = useSaveSettingsMutation();
  return (changes: Partial<Settings>) => act(save(changes));
}
