import type { Written } from '@/services/db/types';

/** Undoing a new function or account alone would leave the preview pointing at nothing. */
export const withoutUndo = <Value>(written: Written<Value>) => ({ ...written, undo: { after: 0, upTo: 0 } });
