import { useAsk } from '@/context/AskContext';
import type { RecordRef } from '@/schema';
import { useDeleteRecordMutation, useLazyRecordLineQuery } from '@/store/records';

import { useAct } from './useAct';
import { useWords } from './useWords';

/** Asks, naming the record and its amount, then deletes it with Undo. True if it was deleted. */
export function useDeleteRecord() {
  const { t, say } = useWords();
  const ask = useAsk();
  const act = useAct();
  const [describe] = useLazyRecordLineQuery();
  const [remove] = useDeleteRecordMutation();

  return async (record: RecordRef) => {
    const { data: line } = await describe(record);
    const subject = say([line?.title, line?.money, line?.date && { day: line.date }]);
    const sure = await ask({
      title: t('common.deleteQuestion'),
      subject,
      message: t('common.deleteHint'),
      confirm: t('common.delete'),
      danger: true,
    });
    return sure && (await act(remove(record), { key: 'common.deleted' })) !== null;
  };
}
