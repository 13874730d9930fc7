import { useReport } from '@/context/OutcomeContext';
import type { Written } from '@/services/db/types';
import type { Phrase } from '@/types/phrase';
import { faultOf } from '@/utils/refusal';

/** A mutation that has been started. */
export interface Saving<Value> {
  unwrap(): Promise<Written<Value>>;
}

/**
 * Sees through a write made outside a form: `act(markPaid(id), t('savings.paid'))`. A failure is always shown, and
 * gives `null`. With a message, success is shown too, with Undo.
 */
export function useAct() {
  const report = useReport();
  return async <Value>(saving: Saving<Value>, message?: Phrase) => {
    try {
      const written = await saving.unwrap();
      if (message) report({ message, undo: written.undo });
      // An earlier write's Undo, or its failure, would now be taken for this one's.
      else report(null);
      return written;
    } catch (error) {
      report({ message: faultOf(error), failed: true });
      return null;
    }
  };
}
