import { DeleteEffectsList } from '@/components/records/DeleteEffectsList';
import { useAsk } from '@/context/AskContext';
import { useReport } from '@/context/OutcomeContext';
import type { RecordRef } from '@/schema';
import { useDeleteRecordMutation, useLazyDeleteEffectsQuery } from '@/store/records';
import { faultOf } from '@/utils/refusal';

import { useAct } from './useAct';
import { useGo } from './useGo';
import { useWords } from './useWords';

/** Asks, naming the record, its amount and what goes with it, then deletes it with Undo. True if it was deleted. */
export function useDeleteRecord() {
  const { t, say } = useWords();
  const go = useGo();
  const ask = useAsk();
  const act = useAct();
  const report = useReport();
  const [readEffects] = useLazyDeleteEffectsQuery();
  const [remove] = useDeleteRecordMutation();

  return async (record: RecordRef) => {
    const reading = readEffects(record);
    const { data: effects, error } = await reading;
    reading.unsubscribe();
    if (error || !effects) {
      report({ message: faultOf(error), failed: true });
      return false;
    }
    if (record.table === 'categories' && effects.dependants.some(({ owned }) => !owned)) {
      go.replace({ screen: 'DeleteCategory', params: { id: record.id } });
      return false;
    }
    const { line } = effects;
    const sure = await ask({
      title: t('common.deleteQuestion'),
      subject: say([line?.title, line?.money, line?.date && { day: line.date }]),
      details: <DeleteEffectsList {...effects} />,
      message: t('common.deleteHint'),
      confirm: t('common.delete'),
      danger: true,
    });
    return sure && (await act(remove(record), { key: 'common.deleted' })) !== null;
  };
}
