import type { FileRecord, MoiRecord, TransactionRecord } from '@/types/importing';

/** A record as `import:preview` prints it: one line of JSON, without what is empty. */
export function printedRecord(record: FileRecord) {
  const { person, event, item, goldGrams } = record as Partial<MoiRecord>;
  const { date, kind, transfer, amount, currency, note } = record as Partial<TransactionRecord>;
  const values = {
    name: person && [person.initial, person.name].filter(Boolean).join('. '),
    village: person?.village,
    phone: person?.phone,
    birthday: person?.birthday,
    date: date ?? event?.date,
    kind: transfer ? 'transfer' : kind,
    amount,
    currency: currency !== 'INR' && currency,
    item,
    goldGrams,
    note: note ?? person?.notes,
  };
  return JSON.stringify(values, (_, value: unknown) => value || undefined);
}
