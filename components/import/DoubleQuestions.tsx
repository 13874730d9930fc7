import { Button, Card, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { Double, Verdict } from '@/services/import/types';
import { useRecordLineQuery } from '@/store/records';

import { AnswerRow, type AnswerProps } from './AnswerRow';
import { FileRow, lineOf } from './FileRow';
import { SomeRows } from './SomeRows';

function DoubleCard({ double, answers, onAnswer }: AnswerProps & { double: Double }) {
  const { t } = useWords();
  const { id, record, held, verdicts, effect } = double;
  const { currentData: heldLine } = useRecordLineQuery(held);
  return (
    <Card rows testID="import-double">
      <FileRow heading={t('importing.fileSays', { line: record.line })} line={lineOf(record)} />
      <FileRow heading={t('importing.bookSays')} line={heldLine ?? { title: '' }} />
      {verdicts.map((verdict) => (
        <AnswerRow
          key={verdict}
          title={t(`importing.verdict_${verdict}`)}
          detail={effect && verdict === 'same' ? t(effect) : undefined}
          chosen={answers[id] === verdict}
          onPress={() => onAnswer({ [id]: verdict })}
        />
      ))}
    </Card>
  );
}

/** Asks about each row that may be an entry which the book already has. */
export function DoubleQuestions({ doubles, answers, onAnswer }: AnswerProps & { doubles: Double[] }) {
  const { t } = useWords();
  if (doubles.length === 0) return null;
  const open = doubles.filter(({ id }) => answers[id] === undefined);
  const answerRest = (verdictOf: (double: Double) => Verdict) =>
    onAnswer(Object.fromEntries(open.map((double) => [double.id, verdictOf(double)])));
  return (
    <>
      <SectionTitle title={t('importing.doubles')} aside={formatNumber(doubles.length)} />
      <SomeRows
        items={doubles}
        first={3}
        row={(double) => <DoubleCard double={double} answers={answers} onAnswer={onAnswer} />}
      />
      {open.length > 1 && (
        <>
          <Button
            kind="mint"
            label={t('importing.restLikeliest')}
            onPress={() => answerRest(({ verdicts }) => verdicts[0]!)}
          />
          <Button kind="mint" label={t('importing.restSeparate')} onPress={() => answerRest(() => 'separate')} />
        </>
      )}
    </>
  );
}
