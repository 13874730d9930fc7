import { ConflictsNotice } from '@/components/sync/ConflictsNotice';
import { LongJob } from '@/components/sync/LongJob';
import { PairingSteps } from '@/components/sync/PairingSteps';
import { PairingWindow } from '@/components/sync/PairingWindow';
import { PeerCard } from '@/components/sync/PeerCard';
import { SyncFinished } from '@/components/sync/SyncFinished';
import { Button, Notice, Page, Segments } from '@/components/ui';
import { usePairing, type PairingMode } from '@/hooks/usePairing';
import { useWords } from '@/hooks/useWords';
import { useSyncPeersQuery } from '@/store/sync';

export function Sync() {
  const { t } = useWords();
  const pairing = usePairing();
  const { data: peers } = useSyncPeersQuery();
  const { mode, state } = pairing;
  const header = { title: t('common.sync'), subtitle: t('sync.subtitle') };

  if (state.stage === 'done') return <SyncFinished result={state.result} />;

  if ('fraction' in state) {
    const merging = state.stage === 'merging';
    return (
      <Page
        {...header}
        footer={!merging && <Button kind="outline" label={t('common.cancel')} onPress={() => pairing.stop()} />}
      >
        <LongJob
          label={t(`sync.${state.stage}`)}
          hint={t('sync.keepOpen')}
          fraction={(Number(merging) + state.fraction) / 2}
        />
      </Page>
    );
  }

  return (
    <Page {...header}>
      <Segments<PairingMode>
        value={mode}
        onChange={pairing.start}
        options={[
          { value: 'show', icon: 'qr-code', label: t('sync.show') },
          { value: 'scan', icon: 'scan', label: t('sync.scan') },
        ]}
      />
      <PairingWindow pairing={pairing} />
      <PairingSteps mode={mode} />
      <Notice icon="wifi" text={t('sync.hotspot')} />
      {peers?.map((peer) => (
        <PeerCard key={peer.deviceId} peer={peer} />
      ))}
      <ConflictsNotice />
    </Page>
  );
}
