import { useState } from 'react';

import { VillageSheet } from '@/components/people/VillageSheet';
import { EmptyList, EntryRow, ListPage } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { withBreaks } from '@/rules/names/villages';
import { useVillageListQuery } from '@/store/people';

export function Villages() {
  const { t, say } = useWords();
  const large = useLargeText();
  const [chosen, setChosen] = useState<string>();
  return (
    <ListPage
      title={t('people.villages')}
      subtitle={t('people.villagesHint')}
      query={useVillageListQuery()}
      row={({ village, people, countedWith }) => (
        <EntryRow
          icon="location"
          title={large ? withBreaks(village) : village}
          detail={say([
            t('people.count', { count: people }),
            countedWith.length > 0 ? t('people.countedWith', { villages: countedWith }) : null,
          ])}
          onPress={() => setChosen(village)}
        />
      )}
      empty={<EmptyList icon="location" title={t('people.noVillages')} hint={t('people.noVillagesHint')} />}
    >
      {chosen && <VillageSheet spellings={[chosen]} onClose={() => setChosen(undefined)} />}
    </ListPage>
  );
}
