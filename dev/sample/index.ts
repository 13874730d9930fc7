import type { Book } from '@/services/db/types';
import { people } from '@/schema';
import { findRecord } from '@/services/db/sql';
import { saveSettings } from '@/services/settings';

import { addSampleBills } from './bills';
import { addSampleConflict } from './conflict';
import { addSampleFarm } from './farm';
import { addSampleLoans, addSamplePlans } from './loans';
import { addSampleMoi } from './moi';
import { addSampleMoney } from './money';
import { addSamplePhotos } from './photos';
import { addSamplePlanner } from './planner';
import { addSampleSavings } from './savings';
import { addSampleWages } from './wages';
import { addSamplePeople, addSampleRemembrance, samplePerson } from './people';

const PARTS = [
  addSamplePeople,
  addSampleRemembrance,
  addSampleMoney,
  addSampleMoi,
  addSampleLoans,
  addSamplePlans,
  addSampleSavings,
  addSampleBills,
  addSampleFarm,
  addSampleWages,
  addSamplePlanner,
  addSamplePhotos,
  addSampleConflict,
];

/** A made-up farming family near Thanjavur, with dates counted back from today. Loading it twice adds nothing. */
export async function loadSampleHousehold(book: Book) {
  if (await findRecord(book, people, samplePerson('murugesan'))) return;
  for (const addPart of PARTS) await addPart(book);
  await saveSettings(book, { setUp: true, district: 'Thanjavur' });
}
