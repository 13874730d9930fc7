import { z } from 'zod';

import { FormSheet } from '@/components/form';
import { useAsk } from '@/context/AskContext';
import { useWords } from '@/hooks/useWords';
import { sameVillage } from '@/rules/names/villages';
import { typed } from '@/rules/typed';
import { useRenameVillageMutation, useVillageListQuery } from '@/store/people';
import { aboutNoRecord } from '@/utils/aboutNoRecord';

import { VillageInput } from './VillageInput';

/** Renames a village for everyone who lives there. Another village's name joins the two. */
export function VillageSheet({ spellings, onClose }: { spellings: string[]; onClose(): void }) {
  const { t, say } = useWords();
  const ask = useAsk();
  const { data: known = [] } = useVillageListQuery();
  const [rename] = useRenameVillageMutation();

  async function mayBecome(to: string) {
    const joins = known.some(({ village }) => !spellings.includes(village) && sameVillage(village, to));
    return (
      !joins ||
      ask({
        title: t('people.joinVillagesQuestion'),
        subject: say([...spellings, to]),
        message: t('people.joinVillagesHint', { village: to }),
        confirm: t('people.joinVillages'),
      })
    );
  }

  return (
    <FormSheet
      title={say(spellings)}
      initial={{ village: spellings[0]! }}
      rules={() => z.object({ village: typed.name() })}
      onSave={async ({ village: to }) =>
        (await mayBecome(to)) ? rename({ spellings, to }).unwrap().then(aboutNoRecord) : null
      }
      savedMessage={t('people.villageRenamed')}
      onClose={onClose}
    >
      <VillageInput optional={false} hint={t('people.renameVillageHint')} selectTextOnFocus />
    </FormSheet>
  );
}
