import { testBook } from '@/dev/node/testBook';
import { saveBill } from '@/services/bills/bills';
import { payBill } from '@/services/bills/payments';
import { loansArea } from '@/services/loans/area';

import { keptAgenda } from './keptAgenda';

test('a paid bill leaves the kept agenda, and the loans are not worked out again', async () => {
  const book = await testBook();
  const [{ read }, loansRead] = [keptAgenda(book, new Set()), jest.spyOn(loansArea, 'agenda')];
  const dues = async (to) => (await read({ from: '2027-01-20', to })).filter(({ kind }) => kind === 'due').length;
  const rent = { kind: 'expense', amount: '9000', currency: 'INR', every: 1, period: 'month', nextDue: '2027-02-05' };
  const { value: billId } = await saveBill(book, rent);
  expect(await dues('2027-03-31')).toBe(2);
  await payBill(book, { billId, dueDate: rent.nextDue });
  expect([await dues('2027-03-31'), loansRead.mock.calls.length]).toEqual([1, 1]);
  expect(await dues('2027-04-30')).toBe(2);
});
