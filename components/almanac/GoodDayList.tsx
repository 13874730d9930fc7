import { memo, useMemo, useState } from 'react';

import { AppText, Button, Column, EmptyList, RoundButton, Row, SectionTitle } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useHandoff } from '@/hooks/useHandoff';
import { useWords } from '@/hooks/useWords';
import { goodDaysMessage } from '@/locales/goodDayWords';
import { goodDays, tamilDate } from '@/rules/almanac';

import { DayCheck, type DaySearch } from './DayCheck';
import { GoodDayCard } from './GoodDayCard';

const AT_A_TIME = 6;

export const GoodDayList = memo(function GoodDayList({ search }: { search: DaySearch }) {
  const words = useWords();
  const { t } = words;
  const { shareText } = useHandoff();
  const system = useSettings().tamilDateSystem;
  const [count, setCount] = useState(AT_A_TIME);
  const { range, wishes, place } = search;
  const days = useMemo(() => goodDays(range, wishes, place), [range, wishes, place]);
  const share = () => shareText(goodDaysMessage(words, wishes, days, (date) => tamilDate(date, place, system)));

  return (
    <>
      {days.length > 0 ? (
        <Row>
          <Column fill gap="none">
            <SectionTitle title={t('goodDays.found', { count: days.length })} />
            <AppText size="label" color="soft">
              {`${t('goodDays.bestFirst')}. ${t('goodDays.limits')}`}
            </AppText>
          </Column>
          <RoundButton tone="good" icon="share-social" label={t('common.share')} onPress={share} />
        </Row>
      ) : (
        <EmptyList icon="calendar-outline" title={t('goodDays.none')} hint={t('goodDays.noneHint')} />
      )}
      <DayCheck {...search} />
      {days.slice(0, count).map((day) => (
        <GoodDayCard key={day.date} day={day} />
      ))}
      {days.length > count && (
        <Button kind="text" label={t('common.showMore')} onPress={() => setCount(count + 2 * AT_A_TIME)} />
      )}
    </>
  );
});
