import { useState } from 'react';

import { RecordMenu } from '@/components/records/RecordMenu';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import type { PersonCard } from '@/services/people/identity';
import { useLazyPersonCardQuery, useMergePeopleMutation } from '@/store/people';

import { personPhrase } from './PersonRow';
import { PersonSheet } from './PersonSheet';

export function PersonMenu({ person }: { person: PersonCard }) {
  const { t, say } = useWords();
  const go = useGo();
  const ask = useAsk();
  const act = useAct();
  const [merging, setMerging] = useState(false);
  const [readCard] = useLazyPersonCardQuery();
  const [merge] = useMergePeopleMutation();
  const { id } = person;
  const printActions = usePrintActions({ kind: 'person', personId: id });

  async function mergeWith(otherId: string) {
    const { data: other } = await readCard(otherId);
    const sure = await ask({
      title: t('people.mergeQuestion'),
      subject: [person, other].map((card) => say(card && personPhrase(card))).join('\n'),
      message: t('people.mergeHint'),
      confirm: t('people.mergeConfirm'),
    });
    if (sure) await act(merge({ keepId: id, otherId }), { key: 'people.merged' });
  }

  return (
    <>
      <RecordMenu
        record={{ table: 'people', id }}
        edit={{ screen: 'PersonForm', params: { id } }}
        actions={[
          {
            icon: 'people',
            label: t('people.linkFamily'),
            onPress: () => go.to({ screen: 'FamilyLinkForm', params: { personId: id } }),
          },
          { icon: 'git-merge', label: t('people.merge'), onPress: () => setMerging(true) },
          ...printActions,
        ]}
      />
      {merging && (
        <PersonSheet
          knownOnly
          namesakeOf={person}
          title={t('people.merge')}
          onPick={mergeWith}
          onClose={() => setMerging(false)}
        />
      )}
    </>
  );
}
