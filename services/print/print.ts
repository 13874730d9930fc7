import { wordsIn } from '@/locales/words';
import { fileNameOf } from '@/rules/fileName';
import type { Reader } from '@/services/db/types';
import { removedAfter } from '@/services/leftovers';
import type { TransactionFilter } from '@/services/money/filter';
import type { Day, Month, Period } from '@/types/calendar';
import type { Language } from '@/types/phrase';
import { Refusal } from '@/utils/refusal';

import { cashBook } from './cashBook';
import { printoutHtml } from './html';
import { inviteList } from './inviteList';
import { loanStatement } from './loanStatement';
import { moiBook } from './moiBook';
import { personStatement } from './personStatement';
import { summary } from './summary';
import { wageSlip } from './wageSlip';

export type Printable =
  | { kind: 'moiBook'; eventId: string }
  | { kind: 'invitees' }
  | { kind: 'person'; personId: string }
  | { kind: 'loan'; loanId: string; asOf?: Day; withPhotos?: boolean }
  | { kind: 'wageSlip'; workerId: string; month: Month }
  | { kind: 'cashBook'; filter: TransactionFilter }
  | { kind: 'summary'; period: Period };

function printoutOf(reader: Reader, subject: Printable) {
  switch (subject.kind) {
    case 'moiBook':
      return moiBook(reader, subject.eventId);
    case 'invitees':
      return inviteList(reader);
    case 'person':
      return personStatement(reader, subject.personId);
    case 'loan':
      return loanStatement(reader, subject.loanId, subject.asOf, subject.withPhotos);
    case 'wageSlip':
      return wageSlip(reader, subject.workerId, subject.month);
    case 'cashBook':
      return cashBook(reader, subject.filter);
    case 'summary':
      return summary(reader, subject.period);
  }
}

export interface PrintRequest {
  subject: Printable;
  lang: Language;
  to: 'printer' | 'pdf';
}

export async function printSubject(reader: Reader, { subject, lang, to }: PrintRequest) {
  const printout = await printoutOf(reader, subject);
  if (!printout) throw new Refusal('errors.gone');
  const { printer, files } = reader.device;
  const words = wordsIn[lang];
  const fonts = { regular: await printer.tamilFont('regular'), bold: await printer.tamilFont('bold') };
  const html = printoutHtml(printout, words, reader.today(), fonts);
  if (to === 'printer') return printer.print(html);
  const name = fileNameOf([words.t(printout.title), words.say(printout.subject)], 'pdf');
  await removedAfter(reader.device, files.pathOf('scratch', name), () => printer.sharePdf(html, name));
}
