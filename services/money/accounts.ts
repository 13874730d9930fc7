import { accounts } from '@/schema';
import { live } from '@/services/db/sql';
import type { Reader } from '@/services/db/types';

/** Every account but the cash in hand, oldest first. */
export const listAccounts = ({ db }: Reader) =>
  db.select().from(accounts).where(live(accounts)).orderBy(accounts.createdAt, accounts.id).all();
