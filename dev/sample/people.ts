import { addDays } from '@/rules/dates';
import { derivedId } from '@/rules/ids';
import { people } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';

const PEOPLE = {
  murugesan: {
    initial: 'க',
    name: 'முருகேசன்',
    village: 'ஒரத்தநாடு',
    kinName: 'கந்தசாமி',
    relation: 'மச்சான்',
    phone: '9000000001',
    birthday: '06-12',
    birthYear: 1974,
    birthTamilMonth: 2,
    birthStar: 24,
    birthRasi: 11,
  },
  namesake: { initial: 'ப', name: 'முருகேசன்', village: 'பாபநாசம்', kinName: 'பழனி', relation: 'நண்பர்' },
  meena: { name: 'மீனா', village: 'தஞ்சாவூர்', relation: 'மகள்', birthYear: 2000 },
  saroja: { name: 'சரோஜா', village: 'மேலூர்', kinName: 'சுப்பையா', relation: 'அத்தை' },
  subbaiya: { name: 'சுப்பையா', village: 'மேலூர்', relation: 'மாமா', phone: '9000000002' },
  ganesan: { name: 'கணேசன்', village: 'ஒரத்தநாடு', relation: 'பங்காளி' },
  shop: { name: 'வேலன் உரக்கடை', village: 'தஞ்சாவூர்' },
  dairy: { name: 'பால் சங்கம்', village: 'ஒரத்தநாடு' },
  ramu: { name: 'ராமு', village: 'ஒரத்தநாடு' },
  lakshmi: { name: 'லட்சுமி', village: 'ஒரத்தநாடு', kinName: 'ராமு' },
  karuppaiya: { name: 'கருப்பையா', village: 'வல்லம்' },
  selvi: { name: 'செல்வி', village: 'வல்லம்', birthTamilMonth: 4, birthStar: 17, birthRasi: 8 },
};

export const samplePerson = (key: keyof typeof PEOPLE) => derivedId('sample', key);

export function addSamplePeople(book: Book) {
  const withBirthday = { ...PEOPLE, meena: { ...PEOPLE.meena, birthday: addDays(book.today(), 3).slice(5) } };
  const drafts = Object.entries(withBirthday).map(([key, person]) => ({ ...person, id: derivedId('sample', key) }));
  return book.write((tx) => saveAll(tx, people, drafts));
}

export const GRANDFATHER_ID = derivedId('sample', 'grandfather');
const GRANDFATHER = { name: 'ஆறுமுகம்', relation: 'தாத்தா', remembranceTamilMonth: 10, remembranceTithi: 23 };

export const addSampleRemembrance = (book: Book) =>
  book.write((tx) => saveAll(tx, people, [{ ...GRANDFATHER, id: GRANDFATHER_ID }]));
