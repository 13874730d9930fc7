import { AppText, Card, EntryRow, FigureStrip, Notice, PickField, SectionTitle } from '@/components/ui';
import type { Importing, Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { labelOf } from '@/rules/importing/columns';
import { formatNumber } from '@/rules/money';
import type { ImportPlan } from '@/services/import/plan';

import { AccountChoice } from './AccountChoice';
import { Cautions } from './Cautions';
import { ColumnChoices } from './ColumnChoices';
import { DoubleQuestions } from './DoubleQuestions';
import { EventChoice } from './EventChoice';
import { ImportTotals } from './ImportTotals';
import { NamesakeQuestions } from './NamesakeQuestions';
import { Newcomers } from './Newcomers';
import { Picker } from './Picker';
import { ReadingChoices } from './ReadingChoices';
import { RowsToAdd } from './RowsToAdd';
import { SomeRows } from './SomeRows';
import { TransferChoices } from './TransferChoices';

interface ImportPreviewProps {
  importing: Importing;
  preview: Preview;
  plan: ImportPlan;
}

/** What a file would add, with every choice that the user can still change. */
export function ImportPreview({ importing, preview, plan }: ImportPreviewProps) {
  const { t, say } = useWords();
  const { file, reading, survey } = preview;
  const { missing, problems } = reading;
  const answering = { answers: importing.answers, onAnswer: importing.answer };
  const counts = [
    { label: t('importing.toAdd'), count: plan.rows.length },
    ...(plan.updated ? [{ label: t('importing.toUpdate'), count: plan.updated }] : []),
    ...(plan.waiting ? [{ label: t('importing.waiting'), count: plan.waiting }] : []),
    { label: t('importing.already'), count: plan.already },
    ...(problems.length > 0 ? [{ label: t('importing.unreadable'), count: problems.length }] : []),
  ];

  return (
    <>
      <PickField label={t('importing.file')} icon="document-text" text={file.name} onPress={importing.pick} />
      {file.sheets.length > 1 && (
        <Picker
          label={t('importing.sheet')}
          hint={t('importing.sheetHint')}
          options={file.sheets.map(({ name }, value) => ({ value, label: name }))}
          value={reading.sheet}
          onPick={(sheet) => importing.correct({ sheet })}
        />
      )}
      {missing.map((field) => (
        <Notice key={field} tone="danger" text={t('importing.missing', { column: labelOf(field) })} />
      ))}
      {missing.length === 0 && (
        <>
          {reading.target === 'moi' && <EventChoice preview={preview} onChange={importing.chooseInto} />}
          <AccountChoice preview={preview} onChange={importing.chooseInto} />
          <Card testID="import-summary">
            <FigureStrip figures={counts.map(({ label, count }) => ({ label, value: formatNumber(count) }))} />
            <ImportTotals plan={plan} />
          </Card>
          {plan.count + plan.waiting + problems.length === 0 && <Notice text={t('importing.nothingNew')} />}
          <Cautions importing={importing} preview={preview} />
          <ReadingChoices preview={preview} onChange={importing.correct} />
          {problems.length > 0 && (
            <>
              <SectionTitle title={t('importing.problems')} aside={formatNumber(problems.length)} />
              <AppText size="label" color="soft">
                {t('importing.problemsHint')}
              </AppText>
              <Card rows testID="import-problems">
                <SomeRows
                  items={problems}
                  row={({ line, fault }) => (
                    <EntryRow
                      icon="alert-circle"
                      tone="danger"
                      title={t('importing.line', { line })}
                      detail={say(fault)}
                    />
                  )}
                />
              </Card>
            </>
          )}
          {!survey.unchosen && <DoubleQuestions doubles={survey.doubles} {...answering} />}
          {!survey.unchosen && <TransferChoices survey={survey} plan={plan} {...answering} />}
          <NamesakeQuestions questions={survey.questions} {...answering} />
          <Newcomers plan={plan} />
          <RowsToAdd plan={plan} onAnswer={survey.unchosen ? undefined : importing.answer} />
        </>
      )}
      <ColumnChoices reading={reading} onChange={(columns) => importing.correct({ columns })} />
    </>
  );
}
