import type { MenuAction } from '@/components/ui';
import type { Month, Period } from '@/types/calendar';

export type Printable =
  | { kind: 'moiBook'; eventId: string }
  | { kind: 'person'; personId: string }
  | { kind: 'loan'; loanId: string; asOf?: string }
  | { kind: 'wageSlip'; workerId: string; month: Month }
  | { kind: 'summary'; period: Period };

/** "Print" and "Share as PDF", for a screen's menu. */
export const usePrintActions = (_subject: Printable): MenuAction[] => [];
