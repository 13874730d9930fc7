import { Button, Card, SectionTitle } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import type { PersonCard } from '@/services/people/identity';
import { useSeparatePersonMutation } from '@/store/people';

import { PersonRow } from './PersonRow';

/** The records that were merged into a person. A wrong merge can be taken back here at any time. */
export function MergedRecords({ records }: { records: PersonCard[] }) {
  const { t } = useWords();
  const act = useAct();
  const [separate] = useSeparatePersonMutation();
  if (records.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('people.mergedRecords')} />
      <Card rows>
        {records.map((record) => (
          <PersonRow
            key={record.id}
            person={record}
            end={
              <Button
                kind="text"
                label={t('people.separate')}
                onPress={() => act(separate(record.id), { key: 'people.separated' })}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
