import { Amount, Card, EntryRow, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import type { Reading } from '@/rules/importing/readSheet';
import type { MoiRecord, PersonRecord, TransactionRecord } from '@/types/importing';
import type { Line } from '@/types/line';

import { writtenDetails, writtenName } from './personWords';

const SHOWN = 3;

function lineOf(
  record: PersonRecord | MoiRecord | TransactionRecord,
): Pick<Line, 'title' | 'detail' | 'money' | 'sign'> {
  if ('date' in record) {
    const { category, kind, date, person, note, amount, currency } = record;
    return {
      title: category || { key: `common.${kind}` },
      detail: [{ day: date }, person && writtenName(person), note],
      money: { amount, currency },
      sign: kind === 'income' ? '+' : '-',
    };
  }
  const [title, detail] = [writtenName(record.person), writtenDetails(record.person)];
  if (!('item' in record)) return { title, detail };
  const { item, goldGrams, amount, currency } = record;
  return {
    title,
    detail: [detail, item, goldGrams && goldPhrase(goldGrams)],
    money: amount ? { amount, currency } : undefined,
  };
}

/** The first records as they were understood, so that a wrong column or date is seen at a glance. */
export function FirstRows({ reading }: { reading: Reading }) {
  const { t, say } = useWords();
  if (reading.records.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('importing.firstRows')} />
      <Card rows testID="import-rows">
        {reading.records
          .slice(0, SHOWN)
          .map(lineOf)
          .map(({ title, detail, money, sign }, index) => (
            <EntryRow
              key={index}
              title={say(title)}
              detail={say(detail)}
              end={money && <Amount {...money} sign={sign} />}
            />
          ))}
      </Card>
    </>
  );
}
