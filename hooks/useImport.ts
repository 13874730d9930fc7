import { useMemo, useRef, useState } from 'react';

import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import type { TextKey } from '@/locales';
import { readSheet, type Corrections, type Reading } from '@/rules/importing/readSheet';
import { pickImportFile, type ImportFile } from '@/services/import/file';
import { planImport, surveyImport, type Survey } from '@/services/import/plan';
import { runImport } from '@/services/import/run';
import type { Answers } from '@/services/import/types';
import { undoImport } from '@/services/import/undo';
import type { ImportTarget } from '@/types/importing';
import { faultOf, type Fault } from '@/utils/refusal';

export interface Preview {
  file: ImportFile;
  corrections: Corrections;
  reading: Reading;
  survey: Survey;
  /** How many events the file itself names. */
  eventsNamed: number;
}

const eventsIn = (reading: Reading) =>
  reading.target === 'moi'
    ? new Set(reading.records.flatMap(({ event }) => (event ? [event.date, event.title, event.host?.name].join() : [])))
        .size
    : 0;

/** The steps of an import: pick a file, look at it and correct it, add it, undo it. */
export function useImport(firstTarget: ImportTarget, openedFrom?: string) {
  const { book } = useBook();
  const { currency } = useSettings();
  const report = useReport();
  const working = useRef(false);
  const [target, setTarget] = useState(firstTarget);
  const [preview, setPreview] = useState<Preview>();
  const [answers, setAnswers] = useState<Answers>({});
  const [progress, setProgress] = useState<{ label: TextKey; fraction: number }>();
  const [fileFault, setFileFault] = useState<Fault>();
  const [result, setResult] = useState<Awaited<ReturnType<typeof runImport>>>();
  const plan = useMemo(() => preview && planImport(preview.survey, answers), [preview, answers]);

  /** Reading and adding hold the thread, so each waits until the screen has drawn. */
  function show(label: TextKey, fraction: number) {
    setProgress({ label, fraction });
    return new Promise<void>((drawn) => setTimeout(drawn, 1));
  }

  async function work(job: () => Promise<void>, fail = (message: Fault) => report({ message, failed: true })) {
    if (working.current) return;
    working.current = true;
    report(null);
    setFileFault(undefined);
    try {
      await job();
    } catch (error) {
      fail(faultOf(error));
    } finally {
      working.current = false;
      setProgress(undefined);
    }
  }

  async function look(file: ImportFile, as: ImportTarget, corrections: Corrections, into?: string, insist = false) {
    await show('importing.reading', 0.4);
    const reading = readSheet(file.sheets, as, { today: book.today(), currency }, corrections);
    await show('importing.reading', 0.7);
    const eventsNamed = eventsIn(reading);
    // A file of several events goes into one only when the user has said so.
    const several = eventsNamed > 1 && reading.columns.includes('event');
    const survey = await surveyImport(book, reading, insist || !several ? into : undefined);
    setTarget(as);
    setPreview({ file, corrections, reading, survey, eventsNamed });
  }

  const firstInto = (as: ImportTarget) => (as === 'moi' ? openedFrom : undefined);
  return {
    target,
    preview,
    plan,
    answers,
    progress,
    fileFault,
    imported: result?.value.count,
    answer: (more: Answers) => setAnswers((given) => ({ ...given, ...more })),
    pick: () =>
      work(async () => {
        const file = await pickImportFile(book.device.files, () => {
          // Two large files would not fit in memory together.
          setPreview(undefined);
          return show('importing.reading', 0.1);
        });
        if (!file) return;
        await look(file, target, {}, firstInto(target));
        setAnswers({});
      }, setFileFault),
    chooseTarget: (next: ImportTarget) =>
      preview ? work(() => look(preview.file, next, {}, firstInto(next))) : setTarget(next),
    /** The function or account that the file goes into. */
    chooseInto: (id: string) => preview && work(() => look(preview.file, target, preview.corrections, id, true)),
    correct: (changes: Corrections) =>
      preview &&
      work(() =>
        look(
          preview.file,
          target,
          'sheet' in changes ? changes : { ...preview.corrections, ...changes },
          preview.survey.into,
        ),
      ),
    add: () =>
      preview &&
      work(async () =>
        setResult(await runImport(book, preview.survey, answers, (done) => show('importing.adding', done))),
      ),
    undo: () =>
      result &&
      work(async () => {
        await show('importing.undoing', 0.3);
        await undoImport(book, result);
        setResult(undefined);
        report({ message: { key: 'common.undone' } });
      }),
  };
}

export type Importing = ReturnType<typeof useImport>;
