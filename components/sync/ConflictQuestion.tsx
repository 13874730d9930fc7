import { ChoiceCard, Column, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import type { ConflictChoice } from '@/services/merge/conflicts';

interface ConflictQuestionProps {
  /** The first is in the book. */
  choices: ConflictChoice[];
  /** The keys of the versions chosen so far, in every question of the page. */
  picks: string[];
  onChange(picks: string[]): void;
}

export function ConflictQuestion({ choices, picks, onChange }: ConflictQuestionProps) {
  const { t, say } = useWords();
  const chosen = choices.find(({ key }) => picks.includes(key)) ?? choices[0];
  const others = picks.filter((pick) => !choices.some(({ key }) => key === pick));
  const title = say(choices[0]!.fields.map(({ label }) => label)) || t('sync.keepOrDelete');

  function wordsOf({ fields, deleted }: ConflictChoice) {
    if (fields.length === 0) return t(deleted ? 'sync.deleteRecord' : 'sync.keepRecord');
    const values = fields.map(({ value }) => say(value) || t('sync.blank'));
    return fields.length === 1 ? values[0]! : fields.map(({ label }, at) => `${say(label)}: ${values[at]}`).join('\n');
  }

  return (
    <Column role="radiogroup" aria-label={title}>
      <SectionTitle title={title} />
      {choices.map((choice, index) => (
        <ChoiceCard
          key={choice.key}
          chosen={choice === chosen}
          title={wordsOf(choice)}
          detail={say([
            t(index === 0 ? 'sync.inBook' : 'sync.setAside'),
            choice.changedAt && momentOf(choice.changedAt),
          ])}
          onPress={() => onChange([...others, choice.key])}
        />
      ))}
    </Column>
  );
}
