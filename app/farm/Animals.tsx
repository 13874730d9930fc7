import { useState } from 'react';

import { LineList } from '@/components/farm/LineList';
import { Segments } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { ANIMAL_STATUSES } from '@/schema';
import type { Animal } from '@/services/farm/animals';
import { useAnimalsInfiniteQuery } from '@/store/farm';

export function Animals() {
  const { t } = useWords();
  const [status, setStatus] = useState<Animal['status']>('active');
  const options = ANIMAL_STATUSES.map((value) => ({ value, label: t(`farm.${value}`) }));
  return (
    <LineList table="livestock" icon="mdi:cow" form={{ screen: 'AnimalForm' }} query={useAnimalsInfiniteQuery(status)}>
      <Segments options={options} value={status} onChange={setStatus} />
    </LineList>
  );
}
