import { View } from 'react-native';

import { AppText, LineRow } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import type { AgendaItem } from '@/types/feeds';

import { AnswerButtons } from './AnswerButtons';

/** A due, or anything else on the agenda, with the action that answers it. */
export function AgendaRow({ item }: { item: AgendaItem }) {
  const { t, say, nearDay } = useWords();
  const today = useToday();
  const late = item.date < today;
  return (
    <View>
      <LineRow line={item} undated>
        <AppText
          size="label"
          strong={item.date <= today}
          color={late ? 'danger' : item.date === today ? 'warn' : 'soft'}
        >
          {say([
            late ? [t('common.overdue'), { day: item.date }] : nearDay(item.date, today),
            item.time && { time: item.time },
          ])}
        </AppText>
      </LineRow>
      {item.answer && <AnswerButtons answer={item.answer} />}
    </View>
  );
}
