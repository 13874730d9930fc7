import VCard from 'vcf';

import { distinct } from '@/utils/collections';
import { Refusal } from '@/utils/refusal';

import { refuseIfTooLarge } from './limits';

export const isContacts = (text: string) => /^\s*BEGIN:VCARD/i.test(text);

/** Further properties, by the heading that each is given. They become notes, or are named as left out. */
const OTHERS = { Nickname: 'nickname', Email: 'email', Organisation: 'org', Job: 'title', Website: 'url' };
const HEADINGS = ['Name', 'Phone', 'Village', 'Birthday', 'Notes', 'Street', ...Object.keys(OTHERS), 'Photo'];

/** Android writes whatever is not ASCII, and so all Tamil, as quoted-printable. */
function textOf(property: VCard.Property & { encoding?: string }) {
  const text = property.valueOf() ?? '';
  const quoted = /quoted/i.test(property.encoding ?? '') || property.is('quoted-printable');
  return quoted ? decodeURIComponent(text.replaceAll('%', '%25').replace(/=(?=[0-9A-F]{2})/gi, '%')) : text;
}

const partsOf = (property: VCard.Property) =>
  textOf(property)
    .split(/(?<!\\);/)
    .map((part) => part.replace(/\\(.)/g, (_, letter: string) => (/n/i.test(letter) ? '\n' : letter)).trim());

const joined = (parts: (string | undefined)[], between: string) => parts.filter(Boolean).join(between);

function rowOf(card: VCard) {
  const all = (name: string) => [card.get(name) ?? []].flat();
  const whole = (name: string) => joined(all(name).flatMap(partsOf), '; ');
  const [family, given, middle] = all('n').flatMap(partsOf);
  const [, , street, village] = all('adr').flatMap(partsOf);
  const phones = all('tel').sort((a, b) => Number(b.is('cell')) - Number(a.is('cell')));
  return [
    whole('fn') || joined([given, middle, family], ' ') || whole('org'),
    joined(distinct(phones.map((phone) => textOf(phone).replace(/^tel:/, ''))), ' ::: '),
    village ?? '',
    whole('bday'),
    whole('note'),
    street ?? '',
    ...Object.values(OTHERS).map(whole),
    all('photo').length > 0 ? 'yes' : '',
  ];
}

/** A phone's contacts as a sheet: headings, then a row for each card. */
export function readContacts(text: string): string[][] {
  const cards = text.split(/^(?=BEGIN:VCARD)/im).filter((card) => card.trim());
  refuseIfTooLarge({ rows: cards.length });
  return [
    HEADINGS,
    ...cards.map((card, index) => {
      // The parser wants CRLF, and does not know that a quoted-printable line goes on after a final "=".
      const unfolded = card.replace(/QUOTED-PRINTABLE(?:.*=\n)+/gi, (lines) => lines.replaceAll('=\n', ''));
      try {
        return rowOf(new VCard().parse(unfolded.replaceAll('\n', '\r\n')));
      } catch {
        throw new Refusal('importing.badContact', { values: { number: index + 1 } });
      }
    }),
  ];
}
