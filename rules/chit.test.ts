import { auction, chitPosition, chitSchedule, instalmentDue } from './chit';

const chit = {
  kind: 'auction',
  monthlyAmount: '5000',
  currency: 'INR',
  members: 20,
  months: 20,
  startMonth: '2027-01',
  dueDay: null,
  takenMonth: null,
  payout: null,
};
const sixPaid = ['5000', '4000', '4000', '4200', '4300', '4500'].map((amount, index) => ({
  number: index + 1,
  paid: true,
  amount,
}));
const position = (terms, entered) => chitPosition(terms, chitSchedule(terms, entered));

test('a discount suggests the payout, the dividend and the instalment', () => {
  expect(auction(chit, '25000')).toEqual({ payout: '75000', dividend: '1000', instalment: '4000' });
  expect(auction({ ...chit, monthlyAmount: '10000', members: 50 }, '175000')).toMatchObject({
    dividend: '3000',
    instalment: '7000',
  });
  expect(auction({ ...chit, members: 3 }, '950').dividend).toBe('66.67');
  expect(auction(chit, '4000').instalment).toBe('5000');
  expect(auction({ ...chit, members: 0 }, '4000').dividend).toBe('0');
});

test('what is paid is savings until the chit is taken, and then the rest is owed', () => {
  expect(position(chit, sixPaid)).toMatchObject({ paid: '26000', savings: '26000', owed: '0', net: null });
  const taken = { ...chit, takenMonth: '2027-06', payout: '75000' };
  expect(position(taken, sixPaid)).toMatchObject({ savings: '0', owed: '70000', net: '-21000', finished: false });
  expect(position(taken, [...sixPaid, { number: 7, paid: false, amount: '4600' }]).owed).toBe('69600');
});

test('an instalment due on the 30th falls on the last day of February, and comes back', () => {
  expect([2, 3].map((number) => instalmentDue({ ...chit, dueDay: 30 }, number))).toEqual(['2027-02-28', '2027-03-30']);
  expect(instalmentDue(chit, 3)).toBe('2027-03-31');
});
