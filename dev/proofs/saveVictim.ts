import { derivedId } from '@/rules/ids';
import { people, transactions } from '@/schema';
import { save } from '@/services/db/records';
import { builtInCategoryId } from '@/services/money/categories';

import { asVictim, openBookIn } from './kills';

// Save number n adds a person, and an expense of n rupees paid to them.
asVictim(async ({ folder, first }: { folder: string; first: number }, { begin, tell }) => {
  const book = await openBookIn(folder);
  const expense = {
    kind: 'expense',
    date: book.today(),
    currency: 'INR',
    categoryId: builtInCategoryId('groceries'),
  } as const;
  for (let number = first; ; number++) {
    await book.write(async (tx) => {
      const personId = await save(tx, people, { id: derivedId('saved', number), name: `முருகன் ${number}` });
      await save(tx, transactions, { ...expense, personId, amount: String(number) });
    });
    tell(String(number));
    if (number === first) begin();
  }
});
