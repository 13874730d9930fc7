import { accounts } from '@/schema';
import { findRecord } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

/** A regular payment goes through the account that it last did, or through cash once that is closed or deleted. */
export async function usualAccount(reader: Reader, id: string | null | undefined) {
  const account = id ? await findRecord(reader, accounts, id) : null;
  return account && !account.closed ? account.id : null;
}
