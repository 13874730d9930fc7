import { useState } from 'react';

import { EventRow } from '@/components/moi/TallyRow';
import { Button, EmptyList, ListPage, MenuButton, RoundButton, Segments } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { useWords } from '@/hooks/useWords';
import { useMoiEventsInfiniteQuery } from '@/store/moi';

export const MoiEvents = () => <EventList />;

/** For a family with no farm, it takes the Farm tab's place. */
export const MoiTab = () => <EventList tab />;

function EventList({ tab }: { tab?: boolean }) {
  const { t } = useWords();
  const go = useGo();
  const [ours, setOurs] = useState<boolean>();
  const query = useMoiEventsInfiniteQuery({ ours });
  const listActions = useListActions({ table: 'moiEntries' });
  const add = { label: t('moi.addEvent'), onPress: () => go.to({ screen: 'MoiEventForm' }) };
  const any = ours !== undefined || !!query.data?.pages[0]?.items.length;

  return (
    <ListPage
      tab={tab}
      title={t('common.moi')}
      actions={
        <>
          {any && <RoundButton icon="add" {...add} />}
          <MenuButton actions={listActions} />
        </>
      }
      footer={any && <Button icon="gift" label={t('moi.addEntry')} onPress={() => go.to({ screen: 'MoiEntryForm' })} />}
      rowsInView={6}
      query={query}
      heading={({ date }) => date.slice(0, 4)}
      row={(event) => (
        <EventRow event={event} onPress={() => go.to({ screen: 'MoiEvent', params: { id: event.id } })} />
      )}
      empty={<EmptyList icon="gift" title={t('moi.empty')} hint={t('moi.emptyHint')} action={add} />}
    >
      {any && (
        <Segments
          value={ours}
          onChange={setOurs}
          options={[
            { value: undefined, label: t('common.all') },
            { value: true, label: t('moi.ours') },
            { value: false, label: t('moi.theirs') },
          ]}
        />
      )}
    </ListPage>
  );
}
