import { Amount, EntryRow } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { goldPhrase } from '@/rules/gold';
import { shortened } from '@/rules/text';
import type { FileRecord } from '@/types/importing';
import type { Line } from '@/types/line';
import type { Phrase } from '@/types/phrase';

import { writtenDetails, writtenName } from './personWords';

type RowLine = Pick<Line, 'title' | 'detail' | 'date' | 'money' | 'sign'>;

/** A file's record as it was understood. `route` names the accounts of a transfer. */
export function lineOf(record: FileRecord, route?: Phrase): RowLine {
  if ('date' in record) {
    const { category, kind, date, person, note, amount, currency } = record;
    return {
      title: route ? { key: 'money.transfer' } : category || { key: `common.${kind}` },
      date,
      detail: [route, person && writtenName(person), shortened(note)],
      money: { amount, currency },
      sign: route ? undefined : kind === 'income' ? '+' : '-',
    };
  }
  const [title, detail] = [writtenName(record.person), writtenDetails(record.person)];
  if (!('item' in record)) return { title, detail };
  const { item, goldGrams, amount, currency, note } = record;
  return {
    title,
    detail: [detail, item, goldGrams && goldPhrase(goldGrams), shortened(note)],
    money: amount ? { amount, currency } : undefined,
  };
}

interface FileRowProps {
  line: RowLine;
  /** Says where the line is from, above its own title. */
  heading?: string;
  onPress?(): void;
}

export function FileRow({ line: { title, date, detail, money, sign }, heading, onPress }: FileRowProps) {
  const { say } = useWords();
  return (
    <EntryRow
      title={heading ?? say(title)}
      detail={say([date && { day: date }, heading && title, detail])}
      end={money && <Amount {...money} sign={sign} />}
      onPress={onPress}
    />
  );
}
