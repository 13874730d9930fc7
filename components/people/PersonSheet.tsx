import { useState } from 'react';

import { EntryRow, SearchField, Sheet, SheetList } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useOnce } from '@/hooks/useOnce';
import { useWords } from '@/hooks/useWords';
import { tidyLine } from '@/rules/text';
import { useFindPeopleQuery, useSavePersonMutation } from '@/store/people';

interface PersonSheetProps {
  title: string;
  onPick(personId: string): void;
  onClose(): void;
  /** For a filter, where a new name makes no sense. */
  knownOnly?: boolean;
}

export function PersonSheet(props: PersonSheetProps) {
  return (
    <Sheet tall title={props.title} onClose={props.onClose}>
      <Body {...props} />
    </Sheet>
  );
}

function Body({ onPick, onClose, knownOnly }: PersonSheetProps) {
  const { t, say } = useWords();
  const act = useAct();
  const [text, setText] = useState('');
  const name = tidyLine(text);
  const { data = [] } = useFindPeopleQuery(name);
  const [save] = useSavePersonMutation();

  function pick(id: string) {
    onClose();
    onPick(id);
  }
  const [add] = useOnce(async () => {
    const saved = await act(save({ name }));
    if (saved) pick(saved.value);
    else onClose();
  });

  return (
    <>
      <SearchField label={t('common.name')} value={text} onChangeText={setText} />
      <SheetList
        items={data}
        keyOf={(person) => person.id}
        row={(person) => (
          <EntryRow
            initialOf={person.name}
            title={person.fullName}
            detail={say([person.village, person.kinName])}
            onPress={() => pick(person.id)}
          />
        )}
        footer={
          name && !knownOnly ? (
            <EntryRow icon="person-add" title={t('people.addAsNew')} detail={name} onPress={add} />
          ) : null
        }
      />
    </>
  );
}
