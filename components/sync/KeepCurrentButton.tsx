import { Button } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useKeepCurrentMutation } from '@/store/sync';

/** Settles one conflict, or with `null` all of them, and goes back. */
export function KeepCurrentButton({ id }: { id: string | null }) {
  const { t } = useWords();
  const ask = useAsk();
  const act = useAct();
  const go = useGo();
  const [keep] = useKeepCurrentMutation();

  async function settle() {
    const sure = await ask({ title: t('sync.keepQuestion'), message: t('sync.keepHint'), confirm: t('sync.letGo') });
    if (sure && (await act(keep(id)))) go.back();
  }

  return <Button kind={id ? 'solid' : 'outline'} label={t(id ? 'sync.keep' : 'sync.keepAll')} onPress={settle} />;
}
