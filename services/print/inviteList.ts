import { worthPhrase } from '@/rules/moi';
import { formatNumber } from '@/rules/money';
import type { Reader } from '@/services/db/types';
import { allInvitees } from '@/services/moi/invitees';
import { groupBy } from '@/utils/collections';

import type { Printout, PrintoutColumn, PrintoutRow } from './printout';

const COLUMNS: PrintoutColumn[] = [
  { heading: 'printing.number', look: 'narrow' },
  { heading: 'common.name' },
  { heading: 'people.phone', look: 'narrow' },
  { heading: 'moi.received' },
  { heading: 'moi.given' },
  // Left blank, to be ticked on the round.
  { heading: 'moi.invited', look: 'narrow' },
];

export async function inviteList(reader: Reader): Promise<Printout> {
  const invitees = await allInvitees(reader);
  const villages = [...groupBy(invitees, ({ under }) => under)];
  const rows = villages.flatMap(([village, own]): PrintoutRow[] => [
    {
      cells: [[village || { key: 'printing.noVillage' }, { key: 'people.count', values: { count: own.length } }]],
      look: 'heading',
    },
    ...own.map(({ fullName, kinName, relation, hasDied, phone, tally }, index): PrintoutRow => ({
      cells: [
        String(index + 1),
        [fullName, kinName, relation, hasDied ? { key: 'moi.inviteFamily' } : null],
        phone,
        worthPhrase(tally.received),
        worthPhrase(tally.given),
      ],
    })),
  ]);
  return {
    title: 'common.moi',
    subject: { key: 'moi.invitees' },
    figures: [
      { label: { key: 'common.people' }, value: formatNumber(invitees.length) },
      { label: { key: 'people.villages' }, value: formatNumber(villages.filter(([village]) => village).length) },
    ],
    tables: [{ title: { key: 'moi.inviteesHint' }, columns: COLUMNS, rows }],
  };
}
