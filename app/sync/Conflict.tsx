import { KeepCurrentButton } from '@/components/sync/KeepCurrentButton';
import { VersionCard } from '@/components/sync/VersionCard';
import { Button, EmptyList, Loaded, Page } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { useBringBackLostEditMutation, useConflictQuery } from '@/store/sync';
import type { ScreenProps } from '@/types/routes';

export function Conflict({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say, lang } = useWords();
  const act = useAct();
  const report = useReport();
  const query = useConflictQuery({ id, lang });
  const [bringBack] = useBringBackLostEditMutation();

  // No Undo is offered: the two versions change places, so the same button reverses it.
  async function swap() {
    if (await act(bringBack(id))) report({ message: { key: 'sync.broughtBack' } });
  }

  return (
    <Page
      title={t('sync.compare')}
      subtitle={say(query.data?.kind)}
      footer={query.data && <KeepCurrentButton id={id} />}
    >
      <Loaded query={query}>
        {(conflict) =>
          conflict ? (
            <>
              <VersionCard title={t('sync.inBook')} side={conflict.current} />
              <VersionCard title={t('sync.setAside')} side={conflict.lost}>
                <Button kind="mint" icon="arrow-undo" label={t('sync.bringBack')} onPress={swap} />
              </VersionCard>
            </>
          ) : (
            <EmptyList icon="checkmark-done" title={t('sync.noConflicts')} />
          )
        }
      </Loaded>
    </Page>
  );
}
