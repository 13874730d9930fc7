import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { AnswerButtons } from '@/components/records/AnswerButtons';
import { AppText, Button, Card, EntryRow, LineRow, Tap } from '@/components/ui';
import { PAGE_SIZE } from '@/constants/limits';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { usePlace } from '@/hooks/usePlace';
import { useWords } from '@/hooks/useWords';
import { ELEMENT_NAMES, starName } from '@/locales/almanacNames';
import { spanWords } from '@/locales/almanacWords';
import { almanacDay, isFestival, observancesOn, type Place } from '@/rules/almanac';
import type { Day } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

import { MoonRow } from './MoonRow';
import { ObservanceTags } from './ObservanceTags';
import { PlacePrompt } from './PlacePrompt';

function DaySummary({ date, place }: { date: Day; place: Place }) {
  const { t, say } = useWords();
  const go = useGo();
  const { moonPhase, tithi, nakshatra, rahuKalam } = almanacDay(date, place);
  return (
    <Tap onPress={() => go.to({ screen: 'Panchangam', params: { date } })}>
      <MoonRow
        opens
        phase={moonPhase}
        title={say([ELEMENT_NAMES.tithi(tithi.number), starName(nakshatra.number)])}
        detail={`${t('almanac.rahuKalam')} ${say(spanWords(rahuKalam, '–'))}`}
      >
        <ObservanceTags names={observancesOn(date, place).filter((name) => !isFestival(name))} />
      </MoonRow>
    </Tap>
  );
}

const ITEMS_IN_VIEW = 2;

/** A date's panchangam in brief, and what falls on it. */
export function DayList({ date, items, onAdd }: { date: Day; items?: AgendaItem[]; onAdd(): void }) {
  const { t, time } = useWords();
  const place = usePlace();
  const today = useToday();
  const [count, setCount] = useState(PAGE_SIZE);
  const drawn = useDeferredValue(items ? count : ITEMS_IN_VIEW, ITEMS_IN_VIEW);
  return (
    <Card rows testID="dayList">
      {place ? <DaySummary date={date} place={place} /> : <PlacePrompt />}
      {items?.slice(0, drawn).map((item) => (
        <View key={item.kind + item.id}>
          <LineRow line={item} undated>
            {item.time && (
              <AppText size="label" color="soft">
                {time(item.time)}
              </AppText>
            )}
          </LineRow>
          {item.answer && date <= today && <AnswerButtons answer={item.answer} />}
        </View>
      ))}
      {items && items.length > count && drawn === count && (
        <Button kind="text" label={t('common.showMore')} onPress={() => setCount(count + PAGE_SIZE)} />
      )}
      {items?.length === 0 && (
        <EntryRow icon="add" title={t('almanac.addToDay')} detail={t('almanac.nothingThisDay')} onPress={onAdd} />
      )}
    </Card>
  );
}
