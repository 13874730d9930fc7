import { periodPhrase } from '@/rules/periods';
import { categories, crops, people, type RecordTable } from '@/schema';
import type { Reader } from '@/services/db/types';
import { recordNames } from '@/services/export/recordNames';
import type { Phrase } from '@/types/phrase';

import { accountNamer } from './accounts';
import type { TransactionFilter } from './filter';

/** What narrows a list, in words, for the title of a file or a printed page. */
export async function describeFilter(reader: Reader, filter: TransactionFilter): Promise<Phrase> {
  const { period, kind, categoryId, personId, cropId, account, currency } = filter;
  const named = async (table: RecordTable, id?: string) => id && (await recordNames(reader, table, [id])).get(id);
  return [
    period && periodPhrase(period),
    kind && { key: `common.${kind}` },
    await named(categories, categoryId),
    await named(people, personId),
    await named(crops, cropId),
    account && (await accountNamer(reader, [account]))(account),
    currency,
  ];
}
