import { createContext, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

import type { UndoToken } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';

import { requiredContext } from './required';

/** Long enough to read it, think, and reach Undo. */
const SHOWN_MS = 10_000;

/** What the last action came to. */
export interface Outcome {
  message: Phrase;
  /** What it was done to. Without it, the strip names the record that `undo` would reverse. */
  subject?: Phrase;
  undo?: UndoToken;
  failed?: boolean;
}

export const OutcomeContext = createContext<Outcome | null>(null);

const [ReportContext, useReport] = requiredContext<Dispatch<SetStateAction<Outcome | null>>>('Outcome');
export { ReportContext, useReport };

export function OutcomeProvider({ children }: { children: ReactNode }) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (!outcome || outcome.failed) return;
    const timer = setTimeout(() => setOutcome(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <ReportContext value={setOutcome}>
      <OutcomeContext value={outcome}>{children}</OutcomeContext>
    </ReportContext>
  );
}
