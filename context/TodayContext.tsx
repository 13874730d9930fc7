import { useEffect, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { dayOf } from '@/rules/dates';
import { invalidateTags, TODAY } from '@/store/api';
import type { Day } from '@/types/calendar';

import { useDevice } from './DeviceContext';
import { requiredContext } from './required';

const CHECK_EVERY_MS = 5000;

const [TodayContext, useToday] = requiredContext<Day>('Today');
export { useToday };

/** Turns the date over at midnight and on return to the app, and with it every figure that is "as of today". */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { clock, lifecycle } = useDevice();
  const dispatch = useDispatch();
  const [today, setToday] = useState(() => dayOf(clock.now()));

  useEffect(() => {
    function check() {
      const day = dayOf(clock.now());
      if (day === today) return;
      setToday(day);
      dispatch(invalidateTags([TODAY]));
    }
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stop = lifecycle.onChange(check);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, lifecycle, dispatch, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
