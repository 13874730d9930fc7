import { useCallback, useDeferredValue, useState } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { EmptyList, ListPage, MenuButton, RoundButton, SearchField } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { tidyLine } from '@/rules/text';
import type { PersonCard } from '@/services/people/identity';
import { usePeopleInfiniteQuery } from '@/store/people';

export function PeopleTab() {
  const { t } = useWords();
  const go = useGo();
  const [text, setText] = useState('');
  // The letter is drawn before it is searched for.
  const name = useDeferredValue(tidyLine(text));
  const listActions = useListActions({ table: 'people' });
  const add = {
    label: t('people.add'),
    onPress: () => go.to({ screen: 'PersonForm', params: { name: name || undefined } }),
  };
  const row = useCallback(
    (person: PersonCard) => (
      <PersonRow person={person} onPress={() => go.to({ screen: 'Person', params: { id: person.id } })} />
    ),
    [go],
  );

  return (
    <ListPage
      tab
      title={t('common.people')}
      actions={
        <>
          <RoundButton icon="add" {...add} />
          <MenuButton
            actions={[
              { icon: 'gift', label: t('common.moi'), onPress: () => go.to({ screen: 'MoiEvents' }) },
              { icon: 'people', label: t('moi.invitees'), onPress: () => go.to({ screen: 'MoiInvitees' }) },
              { icon: 'location', label: t('people.villages'), onPress: () => go.to({ screen: 'Villages' }) },
              ...listActions,
            ]}
          />
        </>
      }
      band={
        <SearchField
          placeholder={t(useLargeText() ? 'common.search' : 'people.searchHint')}
          value={text}
          onChangeText={setText}
        />
      }
      query={usePeopleInfiniteQuery(name)}
      searched={name}
      row={row}
      empty={
        <EmptyList
          icon={name ? 'search' : 'people'}
          title={t(name ? 'common.noMatch' : 'people.empty')}
          hint={t(name ? 'people.noMatchHint' : 'people.emptyHint')}
          action={add}
        />
      }
    />
  );
}
