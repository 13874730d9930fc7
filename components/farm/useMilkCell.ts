import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod';

import { MAX_LITRES } from '@/constants/farm';
import { useAsk } from '@/context/AskContext';
import { useReport } from '@/context/OutcomeContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { isUnlikelyYield } from '@/rules/milk';
import { because, faultsByField, typed } from '@/rules/typed';
import type { MilkSlot } from '@/services/farm/milk';
import { useSetMilkMutation } from '@/store/farm';
import type { Decimal } from '@/types/money';
import type { Fault } from '@/utils/refusal';

const RULE = z.object({
  litres: typed.optional(
    typed
      .number({ zero: true })
      .refine((litres) => +litres <= MAX_LITRES, because('errors.between', { least: 0, most: MAX_LITRES })),
  ),
});

/** After this long without a keystroke, the farmer has finished with the cell. */
const PAUSE_MS = 3000;

export interface MilkCellFacts {
  slot: MilkSlot;
  /** The animal and the session, in words. */
  name: string;
  stored: Decimal | null;
  yesterday: Decimal | null;
  hint?: string;
}

/**
 * Saves a cell at every keystroke. While the text is unreadable or unlikely, the slot holds what it held before the
 * typing began, so the 4 of a mistyped 45 is never left behind. Such text is raised on leaving the cell, or at a pause.
 */
export function useMilkCell({ slot, name, stored, yesterday, hint }: MilkCellFacts) {
  const { t } = useWords();
  const [ask, act, report] = [useAsk(), useAct(), useReport()];
  const [setMilk] = useSetMilkMutation();
  const [draft, setDraft] = useState<string | null>(null);
  const [fault, setFault] = useState<Fault>();
  const [typing, setTyping] = useState(false);
  const edit = useRef<{ text: string; was: Decimal | null; held: boolean }>(null);

  // The draft gives way only once the saved figure has been read back, so the cell never flickers.
  if (draft !== null && !typing && RULE.safeParse({ litres: draft }).data?.litres === stored) setDraft(null);

  const needsAsking = (litres: Decimal | null, was: Decimal | null): litres is Decimal =>
    litres !== null && litres !== was && isUnlikelyYield(litres, yesterday);

  async function write(litres: Decimal | null) {
    if (!(await act(setMilk({ ...slot, litres })))) setFault({ key: 'farm.notSaved' });
  }

  function onChangeText(text: string) {
    const was = edit.current ? edit.current.was : stored;
    const { data } = RULE.safeParse({ litres: text });
    const held = !data || needsAsking(data.litres, was);
    edit.current = { text, was, held };
    setDraft(text);
    setTyping(true);
    setFault(undefined);
    void write(held ? was : data.litres);
  }

  async function finish(onFault: (fault?: Fault) => void) {
    if (!edit.current) return;
    const { text, was } = edit.current;
    const { data, error } = RULE.safeParse({ litres: text });
    if (error) return onFault(faultsByField(error).litres);
    edit.current = null;
    setTyping(false);
    const { litres } = data;
    if (!needsAsking(litres, was)) return;
    const title = t('farm.unlikely', { count: Number(litres) });
    if (await ask({ title, subject: name, message: hint, confirm: t('farm.saveAnyway'), cancel: t('common.no') }))
      await write(litres);
    else setDraft(was ?? '');
  }

  const onLeave = useEffectEvent(() =>
    finish((unread) => report({ failed: true, message: [name, { key: 'farm.notSaved' }, unread] })),
  );
  useEffect(() => () => void onLeave(), []);

  const onPause = useEffectEvent(() => edit.current?.held && finish(setFault));
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => void onPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return {
    value: draft ?? stored ?? '',
    fault,
    onChangeText,
    onBlur: () => void finish(setFault),
    // A tap on a cell that could not be saved tries again.
    onFocus: () => void (draft !== null && fault?.key === 'farm.notSaved' && onChangeText(draft)),
  };
}
