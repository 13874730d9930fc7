import { AppText, Card, EntryRow, LineRow, SectionTitle } from '@/components/ui';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { Line } from '@/types/line';

interface RepairedRecordsProps {
  title: string;
  hint?: string;
  groups: { table: string; label: TextKey; count: number | null; lines: Line[] }[];
}

/** A card for each kind of record: how many, and the newest of them by name. */
export function RepairedRecords({ title, hint, groups }: RepairedRecordsProps) {
  const { t } = useWords();
  const recordCount = useRecordCount();
  if (groups.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {hint && (
        <AppText size="label" color="soft">
          {hint}
        </AppText>
      )}
      {groups.map(({ table, label, count, lines }) => (
        <Card key={table} rows>
          <EntryRow title={t(label)} detail={count === null ? t('repair.unknownCount') : recordCount(count)} />
          {lines.map((line) => (
            <LineRow key={line.id} line={line} />
          ))}
        </Card>
      ))}
    </>
  );
}
