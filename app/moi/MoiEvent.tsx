import { useState } from 'react';

import { AwaitedList, EntriesList, VillagesList } from '@/components/moi/EventLists';
import { EventMoney } from '@/components/moi/EventMoney';
import { useEventHeader } from '@/components/moi/useEventHeader';
import { WithEvent } from '@/components/moi/WithEvent';
import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Button, Notice, Segments, type MenuAction } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useListActions } from '@/hooks/useListActions';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { directionAt, worthPhrase } from '@/rules/moi';
import type { MoiEventSummary } from '@/services/moi/events';
import type { ScreenProps } from '@/types/routes';

const VIEWS = { entries: EntriesList, villages: VillagesList, awaited: AwaitedList };
type View = keyof typeof VIEWS;

export function MoiEvent({ route }: ScreenProps<{ id: string }>) {
  return <WithEvent id={route.params.id}>{(event) => <EventPage event={event} />}</WithEvent>;
}

function EventPage({ event }: { event: MoiEventSummary }) {
  const { t, say } = useWords();
  const go = useGo();
  const [view, setView] = useState<View>('entries');
  const { id: eventId, ours, hostId, time, place, tally } = event;
  const direction = directionAt(event);
  const otherWay = directionAt({ ours: !ours });
  const header = useEventHeader(event, direction, t(`moi.${direction}`));
  const listActions = useListActions({ table: 'moiEntries', eventId });
  const printActions = usePrintActions({ kind: 'moiBook', eventId });

  const addOne: MenuAction = {
    icon: 'add',
    label: t('moi.addEntry'),
    onPress: () => go.to({ screen: 'MoiEntryForm', params: { eventId } }),
  };
  const counter: MenuAction = {
    icon: 'create',
    label: t('moi.openCounter'),
    onPress: () => go.to({ screen: 'MoiCounter', params: { eventId } }),
  };
  const actions = (
    <RecordMenu
      record={{ table: 'moiEvents', id: eventId }}
      edit={{ screen: 'MoiEventForm', params: { id: eventId } }}
      actions={[
        ours && addOne,
        ours && { icon: 'people', label: t('moi.invitees'), onPress: () => go.to({ screen: 'MoiInvitees' }) },
        !!hostId && {
          icon: 'person',
          label: t('moi.host'),
          onPress: () => go.to({ screen: 'Person', params: { id: hostId } }),
        },
        ...printActions,
        ...listActions,
      ]}
    />
  );

  const List = VIEWS[ours ? view : 'entries'];
  const views = (Object.keys(VIEWS) as View[]).map((value) => ({ value, label: t(`moi.view_${value}`) }));
  return (
    <List event={event} frame={{ ...header, actions, footer: <Button {...(ours ? counter : addOne)} /> }}>
      {time || place ? (
        <Notice tone="plain" icon={place ? 'location' : 'time-outline'} text={say([time && { time }, place])} />
      ) : null}
      <EventMoney event={event} />
      <RecordPhotos table="moiEvents" id={eventId} />
      {ours && <Segments options={views} value={view} onChange={setView} />}
      {tally[otherWay].count > 0 && (
        <Notice
          tone="warn"
          icon="gift"
          text={say([
            t(`moi.${otherWay}`),
            t('moi.count', { count: tally[otherWay].count }),
            worthPhrase(tally[otherWay]),
          ])}
        />
      )}
    </List>
  );
}
