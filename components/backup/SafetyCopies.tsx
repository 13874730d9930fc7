import { AppText, Button, Card, SectionTitle } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useConfirmIdentity } from '@/context/LockContext';
import { useAct } from '@/hooks/useAct';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import { useDeleteSafetyCopyMutation, useSafetyCopiesQuery } from '@/store/backup';

import { useAskToGoBack } from './useAskToGoBack';

export function SafetyCopies({ onGoBack }: { onGoBack(id: number): void }) {
  const { t, say } = useWords();
  const ask = useAsk();
  const askToGoBack = useAskToGoBack();
  const act = useAct();
  const confirmIdentity = useConfirmIdentity();
  const recordCount = useRecordCount();
  const { data: copies } = useSafetyCopiesQuery();
  const [deleteCopy] = useDeleteSafetyCopyMutation();

  async function goBack(id: number, subject: string) {
    if (await askToGoBack(subject)) onGoBack(id);
  }

  // A replace followed by this is as good as deleting all data, which needs the lock opened too.
  async function remove(id: number, subject: string) {
    const question = { title: t('common.deleteQuestion'), subject, message: t('backup.deleteCopyHint') };
    if ((await ask({ ...question, confirm: t('common.delete'), danger: true })) && (await confirmIdentity()))
      await act(deleteCopy(id));
  }

  if (!copies?.length) return null;
  return (
    <>
      <SectionTitle title={t('backup.copies')} />
      {copies.map(({ id, madeAt, records }) => {
        const subject = say([recordCount(records), momentOf(madeAt)]);
        return (
          <Card key={id}>
            <AppText strong>{subject}</AppText>
            <Button kind="mint" icon="arrow-undo" label={t('backup.goBack')} onPress={() => goBack(id, subject)} />
            <Button kind="text" label={t('backup.deleteCopy')} onPress={() => remove(id, subject)} />
          </Card>
        );
      })}
    </>
  );
}
