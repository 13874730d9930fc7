import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormSheet, TextInput } from '@/components/form';
import { Card, EntryRow, MenuSheet } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { typed } from '@/rules/typed';
import type { Peer } from '@/services/sync/peers';
import { useForgetPeerMutation, useRenamePeerMutation } from '@/store/sync';

import { SyncCounts } from './SyncCounts';

export function PeerCard({ peer }: { peer: Peer }) {
  const { t } = useWords();
  const act = useAct();
  const [rename] = useRenamePeerMutation();
  const [forget] = useForgetPeerMutation();
  const [sheet, setSheet] = useState<'menu' | 'name' | null>(null);
  const { deviceId } = peer;
  const title = peer.name || t('sync.otherPhone');

  return (
    <>
      <Card rows>
        <EntryRow
          icon="phone-portrait-outline"
          title={title}
          detail={t('sync.lastSync', { when: momentOf(peer.lastSyncAt) })}
          onPress={() => setSheet('menu')}
        />
        <View style={styles.counts}>
          <SyncCounts {...peer} />
        </View>
      </Card>
      {sheet === 'menu' && (
        <MenuSheet
          title={title}
          onClose={() => setSheet(null)}
          actions={[
            { icon: 'pencil', label: t('sync.rename'), onPress: () => setSheet('name') },
            { icon: 'close', tone: 'plain', label: t('sync.forget'), onPress: () => act(forget(deviceId)) },
          ]}
        />
      )}
      {sheet === 'name' && (
        <FormSheet
          title={t('sync.rename')}
          initial={{ name: peer.name }}
          rules={() => z.object({ name: typed.line() })}
          onSave={({ name }) => rename({ deviceId, name }).unwrap()}
          onClose={() => setSheet(null)}
        >
          <TextInput name="name" label={t('common.name')} autoFocus />
        </FormSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ counts: { padding: SPACE.xs } });
