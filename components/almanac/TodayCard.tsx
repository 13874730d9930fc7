import { useMemo } from 'react';

import { AppText, Card, Column } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useMinute } from '@/hooks/useMinute';
import { usePlace } from '@/hooks/usePlace';
import { useWords } from '@/hooks/useWords';
import { starName } from '@/locales/almanacNames';
import { spanWords, tithiWords } from '@/locales/almanacWords';
import { almanacDay } from '@/rules/almanac';

import { Halves } from './Halves';
import { MoonRow } from './MoonRow';
import { PeriodLabel } from './PeriodLabel';
import { spansOf } from './periods';
import { PlacePrompt } from './PlacePrompt';

/** Home's lead card. Of the two nalla nerams it shows the one that is not yet over. */
export function TodayCard() {
  const { t, say } = useWords();
  const go = useGo();
  const today = useToday();
  const now = useMinute();
  const place = usePlace();
  const day = useMemo(() => place && almanacDay(today, place), [today, place]);
  if (!day) {
    return (
      <Card lead rows testID="today">
        <PlacePrompt />
      </Card>
    );
  }
  return (
    <Card lead rows testID="today" onPress={() => go.to({ screen: 'Panchangam' })}>
      <MoonRow
        opens
        phase={day.moonPhase}
        title={say(tithiWords(day.tithi.number))}
        detail={t('almanac.starNamed', { name: starName(day.nakshatra.number) })}
      />
      <Halves>
        {(['nallaNeram', 'rahuKalam'] as const).map((name) => {
          const spans = spansOf(day, name);
          return (
            <Column key={name} gap="none">
              <PeriodLabel name={name} />
              <AppText size="label" strong>
                {say(spanWords(spans.find(({ end }) => +end > now) ?? spans.at(-1)!, '–'))}
              </AppText>
            </Column>
          );
        })}
      </Halves>
    </Card>
  );
}
