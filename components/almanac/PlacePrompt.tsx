import { EntryRow } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

/** The row that stands for a day's panchangam until a place is chosen. */
export function PlacePrompt() {
  const { t } = useWords();
  const go = useGo();
  return (
    <EntryRow
      icon="location"
      title={t('almanac.choosePlace')}
      detail={t('almanac.noPlaceHint')}
      onPress={() => go.to({ screen: 'Location' })}
    />
  );
}
