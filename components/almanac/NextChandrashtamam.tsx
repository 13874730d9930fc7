import { useState } from 'react';

import { Card, EntryRow, Sheet } from '@/components/ui';
import { useMinute } from '@/hooks/useMinute';
import { useWords } from '@/hooks/useWords';
import { datedClockWords } from '@/locales/almanacWords';
import { livingRasi, nextChandrashtamams, type Span } from '@/rules/almanac';
import type { Person } from '@/services/people/identity';

const SPELLS_LISTED = 6;

function useSpells(rasi: number, count: number) {
  const { t, say, dayAndMonth } = useWords();
  const now = useMinute();
  function moment(instant: Date) {
    const { day, time } = datedClockWords(instant);
    return `${dayAndMonth(day)}, ${say(time)}`;
  }
  return nextChandrashtamams(rasi, now, count).map(({ start, end }: Span) => ({
    from: +start <= now ? t('almanac.now') : t('almanac.spellFrom', { time: moment(start) }),
    until: t('almanac.until', { time: moment(end) }),
  }));
}

function Spells({ rasi }: { rasi: number }) {
  return (
    <Card rows>
      {useSpells(rasi, SPELLS_LISTED).map(({ from, until }) => (
        <EntryRow key={until} title={from} detail={until} />
      ))}
    </Card>
  );
}

function NextSpell({ rasi }: { rasi: number }) {
  const title = useWords().t('almanac.chandrashtamam');
  const { from, until } = useSpells(rasi, 1)[0]!;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card rows>
        <EntryRow
          icon="moon-outline"
          tone="warn"
          title={title}
          detail={`${from}\n${until}`}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Spells rasi={rasi} />
        </Sheet>
      )}
    </>
  );
}

/** On a person's page: their next chandrashtamam, which opens those of the months after. */
export function NextChandrashtamam({ person }: { person: Person }) {
  const rasi = livingRasi(person);
  return rasi && !person.deletedAt ? <NextSpell rasi={rasi} /> : null;
}
