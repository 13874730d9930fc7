import { useState } from 'react';

import { AppText, Button, Column, DateDialog, Sheet } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { objectionWords } from '@/locales/goodDayWords';
import { goodDays, objectionsTo, type Place, type Wishes } from '@/rules/almanac';
import { isWithin } from '@/rules/dates';
import { typed } from '@/rules/typed';
import type { Day, DayRange } from '@/types/calendar';

import { GoodDayFacts } from './GoodDayCard';
import { Reason } from './Reason';

export interface DaySearch {
  range: DayRange;
  wishes: Wishes;
  place: Place;
}

function Verdict({ date, range, wishes, place }: DaySearch & { date: Day }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  if (!typed.day().safeParse(date).success) return <Reason text={t('errors.dateRange')} />;

  const [good] = goodDays({ from: date, to: date }, wishes, place);
  return (
    <Column>
      <AppText strong>{t(good ? 'goodDays.suits' : 'goodDays.leftOut')}</AppText>
      {objectionsTo(date, wishes, place).map((objection, index) => (
        <Reason key={index} text={objectionWords(words, objection, date)} />
      ))}
      {!isWithin(date, range) && <Reason text={t(`goodDays.against_${date < today ? 'past' : 'outside'}`)} />}
      {good && <GoodDayFacts day={good} />}
    </Column>
  );
}

/** Asks for any date, and says why the search left it out. */
export function DayCheck(search: DaySearch) {
  const { t, longDay } = useWords();
  const [date = search.range.from, setDate] = useState<Day>();
  const [picking, setPicking] = useState(false);
  const [answering, setAnswering] = useState(false);

  function pick(picked: Day) {
    setDate(picked);
    setAnswering(true);
  }

  return (
    <>
      <Button kind="text" icon="calendar-outline" label={t('goodDays.checkDay')} onPress={() => setPicking(true)} />
      {picking && <DateDialog value={date} onPick={pick} onClose={() => setPicking(false)} />}
      {answering && (
        <Sheet title={longDay(date)} onClose={() => setAnswering(false)}>
          <Verdict date={date} {...search} />
        </Sheet>
      )}
    </>
  );
}
