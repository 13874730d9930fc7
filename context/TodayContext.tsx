import { useEffect, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { confirmDate, dateInDoubt } from '@/services/clock';
import { invalidateTags } from '@/store/api';
import { TODAY } from '@/store/watch';
import type { Day } from '@/types/calendar';

import { useBook } from './BookContext';
import { requiredContext } from './required';

const CHECK_EVERY_MS = 5000;

export interface DateDoubt {
  today: Day;
  lastWritten: Day;
  confirm(): Promise<void>;
}

interface DateCheck {
  /** The clock's date has been accepted at least once since the launch. */
  believed: boolean;
  doubt?: DateDoubt;
}

const BELIEVED: DateCheck = { believed: true };

const [TodayContext, useToday] = requiredContext<Day>('Today');
const [DateCheckContext, useDateCheck] = requiredContext<DateCheck>('DateCheck');
export { useDateCheck, useToday };

/**
 * Turns the date over at midnight and on return to the app, and with it every figure that is "as of today". A date that
 * cannot be believed waits for the user's word.
 */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { book } = useBook();
  const dispatch = useDispatch();
  const [today, setToday] = useState(book.today);
  const [check, setCheck] = useState<DateCheck>({ believed: false });

  useEffect(() => {
    let [judged, shown] = [book.today(), book.today()];
    function believe(day: Day) {
      if (day !== shown) dispatch(invalidateTags([TODAY]));
      shown = day;
      setToday(day);
      setCheck(BELIEVED);
    }
    // A full disk or a damaged page must not keep a family from reading the book it has.
    async function judge() {
      const day = (judged = book.today());
      const lastWritten = await dateInDoubt(book).catch(() => null);
      if (day !== judged) return;
      if (!lastWritten) return believe(day);
      const confirm = () =>
        confirmDate(book)
          .catch(() => {})
          .then(() => believe(day));
      setCheck(({ believed }) => ({ believed, doubt: { today: day, lastWritten, confirm } }));
    }
    const judgeIfNew = () => void (book.today() !== judged && judge());

    void judge();
    const timer = setInterval(judgeIfNew, CHECK_EVERY_MS);
    const stops = [
      book.device.lifecycle.onChange(judgeIfNew),
      // A restore can bring a book that is later than the clock.
      book.onCommit((tables) => void (tables.includes('settings') && tables.includes('writeCounter') && judge())),
    ];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [book, dispatch]);

  return (
    <TodayContext value={today}>
      <DateCheckContext value={check}>{children}</DateCheckContext>
    </TodayContext>
  );
}
