import { skipToken } from '@reduxjs/toolkit/query/react';

import type { RecordRef } from '@/schema';
import { useLimitsPassedQuery } from '@/store/bills';

import { useWords } from './useWords';

/** "Groceries: ₹250 over the monthly limit" for a record that has just been saved, or nothing. */
export const useLimitWord = (record: RecordRef | undefined) =>
  useWords().say(useLimitsPassedQuery(record ?? skipToken).currentData);
