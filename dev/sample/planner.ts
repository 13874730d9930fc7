import { addDays } from '@/rules/dates';
import { notes, reminders, tasks } from '@/schema';
import { saveAll } from '@/services/db/records';
import type { Book } from '@/services/db/types';

import { samplePerson } from './people';

export function addSamplePlanner(book: Book) {
  const inDays = (days: number) => addDays(book.today(), days);
  return book.write(async (tx) => {
    await saveAll(tx, notes, [
      { title: 'பட்டா விவரம்', body: 'வடக்கு வயல்: சர்வே எண் 142/3\nதோட்டம்: சர்வே எண் 87/1', pinned: true },
      { title: 'பஞ்சகவ்யம் அளவு', body: 'சாணம் 5 கிலோ, கோமியம் 3 லிட்டர், பால் 2 லிட்டர், தயிர் 2 லிட்டர், நெய் அரை கிலோ.' },
      { title: 'Motor service', body: 'Bearing changed. Warranty card is in the steel bureau.' },
      { body: 'கோயில் பூஜை சாமான்\nதேங்காய், வாழைப்பழம், பூ, கற்பூரம்' },
    ]);
    await saveAll(tx, tasks, [
      { title: 'வாய்க்கால் தூர் வார வேண்டும்', due: inDays(-2) },
      { title: 'ரேஷன் கடைக்குப் போக வேண்டும்', due: inDays(0) },
      { title: 'மாட்டுக்குத் தடுப்பூசி', due: inDays(12) },
      { title: 'கூரை ஓடு மாற்ற வேண்டும்' },
      { title: 'விதை நெல் வாங்க வேண்டும்', due: inDays(-9), done: true },
    ]);
    await saveAll(tx, reminders, [
      { title: 'அம்மாவுக்கு மாத்திரை', date: inDays(-30), time: '20:30', repeat: 'daily' },
      { title: 'கரண்ட் பில் கட்ட வேண்டும்', date: inDays(9), time: '10:00', repeat: 'monthly' },
      { title: 'வாரச் சந்தைக்குப் போக வேண்டும்', date: inDays(10), time: '07:00', repeat: 'weekly' },
      {
        title: 'வட்டி பற்றிப் பேச வேண்டும்',
        date: inDays(1),
        time: '17:00',
        repeat: 'none',
        linkType: 'people',
        linkId: samplePerson('murugesan'),
      },
    ]);
  });
}
