import { Button, ProgressBar } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useGo } from '@/hooks/useGo';
import type { Importing } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { EVENTS_IN_FILE } from '@/rules/importing/moiRows';
import { formatNumber } from '@/rules/money';

/** The foot of the Import screen: the next step, or the progress of this one. */
export function ImportBar({ importing, openedFrom }: { importing: Importing; openedFrom?: string }) {
  const { t } = useWords();
  const ask = useAsk();
  const go = useGo();
  const { preview, plan, answers, progress, imported } = importing;

  if (progress) return <ProgressBar label={t(progress.label)} fraction={progress.fraction} />;
  if (!preview || !plan?.count) {
    const label = t(preview ? 'importing.anotherFile' : 'importing.chooseFile');
    return <Button icon="folder-open" label={label} onPress={importing.pick} />;
  }

  const { questions, into, unchosen } = preview.survey;
  const { waiting } = plan;
  const eventId = importing.target === 'moi' && into !== EVENTS_IN_FILE ? into : undefined;
  if (imported !== undefined) {
    const finish = () =>
      eventId && eventId !== openedFrom ? go.replace({ screen: 'MoiEvent', params: { id: eventId } }) : go.back();
    return (
      <>
        <Button icon="checkmark" label={t('importing.done')} onPress={finish} />
        <Button kind="outline" icon="arrow-undo" label={t('common.undo')} onPress={importing.undo} />
      </>
    );
  }

  async function add() {
    const leaveOut = {
      title: t('importing.mayBeHeld', { count: waiting }),
      message: t('importing.waitingHint'),
      confirm: t('importing.addTheRest'),
    };
    if (!unchosen && waiting > 0 && !(await ask(leaveOut))) return;
    const count = unchosen ? 0 : questions.filter(({ id }) => answers[id] === undefined).length;
    const question = {
      title: t('importing.unanswered', { count }),
      message: t('importing.unansweredHint'),
      confirm: t('importing.keepApart'),
    };
    if (count === 0 || (await ask(question))) await importing.add();
  }

  const label = t('importing.add', { count: plan.count, number: formatNumber(plan.count) });
  return <Button label={label} onPress={add} />;
}
