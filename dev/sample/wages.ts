import { addDays } from '@/rules/dates';
import { workDays } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';
import { saveAdvance } from '@/services/wages/advances';
import { settle } from '@/services/wages/settlements';
import { workDayId } from '@/services/wages/workDays';
import { saveWorker, workerIdOf } from '@/services/wages/workers';

import { sampleFarmId } from './farm';
import { samplePerson } from './people';

const currency = 'INR';
const WAGES = { ramu: '600', lakshmi: '400', karuppaiya: '600', selvi: '350' };
type Name = keyof typeof WAGES;
type Work = [name: Name, crop: string, units: string, daysAgo: number[]];

const PAID: Work[] = [
  ['ramu', 'samba', '1', [12, 11, 10, 9]],
  ['lakshmi', 'gram', '1', [12, 11, 9]],
  ['selvi', 'samba', '8', [10]],
];
const UNPAID: Work[] = [
  ['ramu', 'samba', '1', [3, 2, 1]],
  ['lakshmi', 'samba', '1', [2, 1]],
  ['karuppaiya', 'samba', '1', [2]],
  ['karuppaiya', 'samba', '0.5', [1]],
];

const sampleWorker = (name: Name) => workerIdOf(samplePerson(name));

export async function addSampleWages(book: Book) {
  const ago = (days: number) => addDays(book.today(), -days);
  async function addWork(work: Work[]) {
    const drafts = work.flatMap(([name, crop, units, days]) =>
      days.map(ago).map((date) => {
        const workerId = sampleWorker(name);
        const cropId = sampleFarmId(crop);
        return { id: workDayId(workerId, date), workerId, date, units, wage: WAGES[name], currency, cropId };
      }),
    );
    return (await book.write((tx) => saveAll(tx, workDays, drafts))).value;
  }

  for (const [name, defaultDailyWage] of Object.entries(WAGES)) {
    await saveWorker(book, {
      personId: samplePerson(name as Name),
      defaultDailyWage,
      currency,
      gang: name === 'selvi',
    });
  }
  await settle(book, { dayIds: await addWork([['selvi', 'kuruvai', '12', [220, 219, 190]]]), date: ago(190) });
  await saveAdvance(book, { workerId: sampleWorker('ramu'), date: ago(14), amount: '1000', currency });
  await settle(book, { dayIds: await addWork(PAID), date: ago(8) });
  await saveAdvance(book, { workerId: sampleWorker('ramu'), date: ago(4), amount: '500', currency });
  await addWork(UNPAID);
}
