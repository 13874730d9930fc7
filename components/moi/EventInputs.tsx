import { skipToken } from '@reduxjs/toolkit/query/react';
import { useField } from 'formik';
import { useState } from 'react';

import { ChoiceInput, FormField } from '@/components/form';
import { EmptyList, Loaded, PickField, Sheet, SheetList } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { MOI_EVENT_KINDS } from '@/schema';
import type { MoiEventSummary } from '@/services/moi/events';
import { useMoiEventQuery, useMoiEventsInfiniteQuery } from '@/store/moi';

import { EventRow } from './TallyRow';

export function EventKindInput() {
  const { t } = useWords();
  const kinds = MOI_EVENT_KINDS.map((value) => ({ value, label: t(`moi.kind_${value}`) }));
  return <ChoiceInput name="kind" label={t('moi.kind')} options={kinds} />;
}

interface Picking {
  /** Offers our own functions, or else other families'. */
  ours: boolean;
  onPick(event: MoiEventSummary): void;
}

function EventList({ ours, onPick }: Picking) {
  const { t } = useWords();
  const query = useMoiEventsInfiniteQuery({ ours });
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <SheetList
          items={pages.flatMap((page) => page.items)}
          keyOf={(event) => event.id}
          row={(event) => <EventRow event={event} onPress={() => onPick(event)} />}
          footer={
            pages[0]?.items.length ? null : (
              <EmptyList icon="gift" title={t('moi.noEventToPick')} hint={t('moi.noEventToPickHint')} />
            )
          }
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        />
      )}
    </Loaded>
  );
}

/** Picks the form's `eventId` from the functions in the book. `onPick` sets it, with whatever follows from it. */
export function EventInput({ ours, onPick }: Picking) {
  const { t, say } = useWords();
  const [, { value }] = useField<string>('eventId');
  const { currentData: event } = useMoiEventQuery(value || skipToken);
  const [open, setOpen] = useState(false);
  const label = t('moi.event');

  function pick(picked: MoiEventSummary) {
    setOpen(false);
    onPick(picked);
  }

  return (
    <FormField name="eventId" label={label} optional hint={value ? undefined : t('moi.eventHint')}>
      {({ set, invalid }) => (
        <>
          <PickField
            label={label}
            icon="gift-outline"
            text={say(event && [event.title, event.detail, { day: event.date }])}
            invalid={invalid}
            onPress={() => setOpen(true)}
            onClear={() => set('')}
          />
          {open && (
            <Sheet tall title={label} onClose={() => setOpen(false)}>
              <EventList ours={ours} onPick={pick} />
            </Sheet>
          )}
        </>
      )}
    </FormField>
  );
}
