import { useState } from 'react';
import { z } from 'zod';

import { DayInput, FormSheet } from '@/components/form';
import { AppText, Button, Card, LineRow } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { useMoveRemembranceDayMutation, useNextTamilDayQuery } from '@/store/almanac';

const rules = () => z.object({ date: typed.day() });

/** On a person's page: their next star birthday or remembrance day, if they have one. */
export function NextTamilDay({ personId }: { personId: string }) {
  const { t, say, nearDay } = useWords();
  const act = useAct();
  const today = useToday();
  const { data: next } = useNextTamilDayQuery(personId);
  const [move] = useMoveRemembranceDayMutation();
  const [moving, setMoving] = useState(false);
  if (!next) return null;

  const { date, year, workedOut } = next;
  const remembered = next.kind === 'remembrance';
  const title = t(remembered ? 'almanac.remembrance' : 'almanac.star');
  return (
    <>
      <Card rows>
        <LineRow undated line={{ ...next, title, link: { screen: 'Panchangam', params: { date } } }}>
          <AppText size="label" strong color={date < today ? 'warn' : 'ink'}>
            {say([nearDay(date, today), date < today ? t('almanac.dayPassed') : null])}
          </AppText>
        </LineRow>
        {remembered && <Button kind="text" label={t('almanac.changeDay')} onPress={() => setMoving(true)} />}
        {date !== workedOut && (
          <Button
            kind="text"
            label={t('almanac.moveBack', { date: { day: workedOut } })}
            onPress={() => act(move({ personId, year, date: workedOut }), [t('common.saved'), title])}
          />
        )}
      </Card>
      {moving && (
        <FormSheet
          title={title}
          initial={{ date }}
          rules={rules}
          onSave={(chosen) => move({ personId, year, ...chosen }).unwrap()}
          onClose={() => setMoving(false)}
        >
          <DayInput name="date" label={t('common.date')} />
        </FormSheet>
      )}
    </>
  );
}
