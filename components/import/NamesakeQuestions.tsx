import { Button, Card, EntryRow, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { Question } from '@/services/import/plan';
import type { Answers } from '@/services/import/types';

import { AnswerRow, type AnswerProps } from './AnswerRow';
import { writtenDetails, writtenName } from './personWords';
import { SomeRows } from './SomeRows';

export function NamesakeQuestions({ questions, answers, onAnswer }: AnswerProps & { questions: Question[] }) {
  const { t, say } = useWords();
  if (questions.length === 0) return null;
  const open = questions.filter(({ id }) => answers[id] === undefined);
  // Among several namesakes, only the user can say which.
  const simple = open.filter(({ candidates }) => candidates.length <= 1);

  const choice = ({ id }: Question, answer: Answers[string], title: string, detail?: string) => (
    <AnswerRow
      title={title}
      detail={detail}
      chosen={answers[id] === answer}
      onPress={() => onAnswer({ [id]: answer })}
    />
  );

  function card(question: Question) {
    const { person, candidates, times } = question;
    return (
      <Card rows testID="import-question">
        <EntryRow
          icon="help"
          tone="warn"
          title={writtenName(person)}
          detail={say([writtenDetails(person), times ? t('importing.repeated', { times }) : t('importing.inFile')])}
        />
        {times ? (
          choice(question, true, t('importing.onePerson'))
        ) : (
          <SomeRows
            items={candidates}
            row={(known) =>
              choice(question, known.id, writtenName(known), say([writtenDetails(known), known.relation]))
            }
          />
        )}
        {choice(question, false, t(times ? 'importing.severalPeople' : 'importing.someoneElse'))}
      </Card>
    );
  }

  return (
    <>
      <SectionTitle title={t('importing.questions')} aside={formatNumber(questions.length)} />
      <SomeRows items={questions} first={3} row={card} />
      {simple.length > 1 && (
        <Button
          kind="mint"
          label={t('importing.restSame')}
          onPress={() =>
            onAnswer(Object.fromEntries(simple.map(({ id, candidates }) => [id, candidates[0]?.id ?? true])))
          }
        />
      )}
      {open.length > 1 && (
        <Button
          kind="mint"
          label={t('importing.restApart')}
          onPress={() => onAnswer(Object.fromEntries(open.map(({ id }) => [id, false])))}
        />
      )}
    </>
  );
}
