// The three views of an event's page.
import { useState, type ReactNode } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { VillageSheet } from '@/components/people/VillageSheet';
import {
  Amount,
  AppText,
  Column,
  EmptyList,
  ListPage,
  PickSheet,
  RoundButton,
  Row,
  SearchField,
  type FrameProps,
} from '@/components/ui';
import { MOI_ORDERS, type MoiOrder } from '@/constants/moi';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { countOf, directionAt, inKind, moneyOf } from '@/rules/moi';
import { withBreaks } from '@/rules/names/villages';
import type { MoiEventSummary } from '@/services/moi/events';
import type { ListedMoiEntry } from '@/services/moi/guestList';
import { useMoiAwaitedInfiniteQuery, useMoiEntriesInfiniteQuery, useMoiVillagesQuery } from '@/store/moi';

import { GuestRow } from './GuestRow';
import { TallyRow } from './TallyRow';

interface EventListProps {
  event: MoiEventSummary;
  frame: FrameProps;
  children: ReactNode;
}

function NoEntries() {
  const { t } = useWords();
  return <EmptyList icon="gift" title={t('moi.empty')} hint={t('moi.noEntriesHint')} />;
}

function GiftRow({ entry, event }: { entry: ListedMoiEntry; event: MoiEventSummary }) {
  const { t, say } = useWords();
  const go = useGo();
  const money = moneyOf(entry);
  const more = say([
    entry.direction === directionAt(event) ? null : t(`moi.${entry.direction}`),
    entry.byUpi ? t('moi.upi') : null,
    inKind(entry),
    entry.note,
  ]);
  return (
    <PersonRow
      testID="moi-entry"
      person={entry.person}
      end={money ? <Amount {...money} /> : null}
      onPress={() => go.to({ screen: 'MoiEntryForm', params: { id: entry.id } })}
    >
      {event.ours && entry.serial ? (
        <AppText size="label" color="soft">
          {say([t('moi.serial', { serial: entry.serial }), entry.phone])}
        </AppText>
      ) : null}
      {more ? (
        <AppText size="label" color="warn" strong>
          {more}
        </AppText>
      ) : null}
    </PersonRow>
  );
}

export function EntriesList({ event, frame, children }: EventListProps) {
  const { t } = useWords();
  const [text, setText] = useState('');
  const [order, setOrder] = useState<MoiOrder>('written');
  const [sorting, setSorting] = useState(false);
  const many = text !== '' || countOf(event.tally) > 1;
  return (
    <ListPage
      {...frame}
      query={useMoiEntriesInfiniteQuery({ eventId: event.id, text, order })}
      heading={many ? () => t(`moi.order_${order}`) : undefined}
      row={(entry) => <GiftRow entry={entry} event={event} />}
      empty={
        text ? <EmptyList icon="search" title={t('common.noMatch')} hint={t('people.noMatchHint')} /> : <NoEntries />
      }
    >
      {children}
      {many && (
        <Row>
          <Column fill>
            <SearchField value={text} onChangeText={setText} />
          </Column>
          <RoundButton icon="swap-vertical" tone="good" label={t('moi.order')} onPress={() => setSorting(true)} />
        </Row>
      )}
      {sorting && (
        <PickSheet
          title={t('moi.order')}
          options={MOI_ORDERS.map((value) => ({ value, label: t(`moi.order_${value}`) }))}
          value={order}
          onPick={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </ListPage>
  );
}

export function VillagesList({ event, frame, children }: EventListProps) {
  const { t } = useWords();
  const large = useLargeText();
  const [renaming, setRenaming] = useState<string[]>();
  return (
    <ListPage
      {...frame}
      query={useMoiVillagesQuery(event.id)}
      row={({ village, spellings, tally }) => (
        <TallyRow
          testID="moi-village"
          icon="location"
          title={(large ? withBreaks(village) : village) || t('moi.noVillage')}
          tally={tally}
          onPress={village ? () => setRenaming(spellings) : undefined}
        />
      )}
      empty={<NoEntries />}
    >
      {children}
      {renaming && <VillageSheet spellings={renaming} onClose={() => setRenaming(undefined)} />}
    </ListPage>
  );
}

export function AwaitedList({ event, frame, children }: EventListProps) {
  const { t } = useWords();
  const go = useGo();
  return (
    <ListPage
      {...frame}
      query={useMoiAwaitedInfiniteQuery(event.id)}
      row={(guest) => <GuestRow guest={guest} onPress={() => go.to({ screen: 'Person', params: { id: guest.id } })} />}
      empty={<EmptyList icon="checkmark-done" title={t('moi.noneAwaited')} />}
    >
      {children}
      <AppText size="label" color="soft">
        {t('moi.awaitedHint')}
      </AppText>
    </ListPage>
  );
}
