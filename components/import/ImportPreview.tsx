import { AppText, Card, EntryRow, FigureStrip, Notice, PickField, SectionTitle } from '@/components/ui';
import type { Importing, Preview } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import type { ImportPlan } from '@/services/import/plan';

import { ColumnChoices } from './ColumnChoices';
import { EventChoice } from './EventChoice';
import { FirstRows } from './FirstRows';
import { ImportTotals } from './ImportTotals';
import { NamesakeQuestions } from './NamesakeQuestions';
import { Newcomers } from './Newcomers';
import { Picker } from './Picker';
import { ReadingChoices } from './ReadingChoices';
import { SomeRows } from './SomeRows';

interface ImportPreviewProps {
  importing: Importing;
  preview: Preview;
  plan: ImportPlan;
}

/** What a file would add, with every choice that the user can still change. */
export function ImportPreview({ importing, preview, plan }: ImportPreviewProps) {
  const { t, say } = useWords();
  const { file, reading, survey } = preview;
  const { missing, problems, cautions } = reading;
  const counts = [
    { label: t('importing.toAdd'), count: plan.count - plan.toComplete },
    ...(plan.toComplete ? [{ label: t('importing.toComplete'), count: plan.toComplete }] : []),
    { label: t('importing.already'), count: plan.already },
    { label: t('importing.unreadable'), count: problems.length },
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
        <Notice key={field} tone="danger" text={t('importing.missing', { column: t(`exporting.of_${field}`) })} />
      ))}
      {missing.length === 0 && (
        <>
          {reading.target === 'moi' && <EventChoice preview={preview} onChange={importing.chooseEvent} />}
          <Card testID="import-summary">
            <FigureStrip figures={counts.map(({ label, count }) => ({ label, value: formatNumber(count) }))} />
            <ImportTotals survey={survey} />
          </Card>
          {plan.count + problems.length === 0 && <Notice text={t('importing.nothingNew')} />}
          {cautions.map((caution, index) => (
            <Notice key={index} tone="warn" text={say(caution)} />
          ))}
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
          <NamesakeQuestions questions={survey.questions} answers={importing.answers} onAnswer={importing.answer} />
          <Newcomers survey={survey} plan={plan} />
          <FirstRows reading={reading} />
        </>
      )}
      <ColumnChoices reading={reading} onChange={(columns) => importing.correct({ columns })} />
    </>
  );
}
