import { memo, useDeferredValue } from 'react';

import { Card, Notice } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { tamilDayWords } from '@/locales/almanacWords';
import {
  almanacDay,
  gowriTimes,
  horaiTimes,
  nextMoonDay,
  observancesOn,
  tamilDate,
  type AlmanacDay,
  type Place,
} from '@/rules/almanac';
import { addDays } from '@/rules/dates';
import type { Day } from '@/types/calendar';

import { FactCards } from './FactCards';
import { MoonRow } from './MoonRow';
import { ObservanceTags } from './ObservanceTags';
import { SlotsCard } from './SlotsCard';
import { TimesCard } from './TimesCard';

interface SheetProps {
  date: Day;
  place: Place;
}

interface PartProps {
  day: AlmanacDay;
  place: Place;
}

function Notices({ day, place }: PartProps) {
  const { t } = useWords();
  const go = useGo();
  const vakyam = tamilDayWords(tamilDate(day.date, place, 'vakyam'));
  const thirukanitham = tamilDayWords(tamilDate(day.date, place, 'thirukanitham'));
  const hourAtMidday = new Date((+day.sunrise + +day.sunset) / 2).getHours();
  return (
    <>
      {day.approximate && <Notice tone="warn" text={t('almanac.noSunrise')} />}
      {(hourAtMidday < 10 || hourAtMidday > 15) && (
        <Notice
          text={t('almanac.farPlace')}
          action={{ label: t('almanac.choosePlace'), onPress: () => go.to({ screen: 'Location' }) }}
        />
      )}
      {vakyam.en !== thirukanitham.en && <Notice text={t('almanac.twoDates', { vakyam, thirukanitham })} />}
    </>
  );
}

function MoonCard({ day, place }: PartProps) {
  const { t } = useWords();
  const next = nextMoonDay(day.date, place);
  const fortnight = t(next.name === 'pournami' ? 'almanac.waxingMoon' : 'almanac.waningMoon');
  const words =
    next.days === 0
      ? {
          title: t(`almanac.${next.name}`),
          detail: t(next.name === 'pournami' ? 'almanac.fullMoon' : 'almanac.newMoon'),
        }
      : { title: fortnight, detail: t(`almanac.${next.name}In`, { count: next.days }) };
  return (
    <Card rows testID="moon">
      <MoonRow phase={day.moonPhase} {...words}>
        <ObservanceTags names={observancesOn(day.date, place).filter((name) => name !== next.name)} />
      </MoonRow>
    </Card>
  );
}

const Hours = memo(function Hours({ date, place }: SheetProps) {
  const { t } = useWords();
  const day = almanacDay(date, place);
  const eve = date === useToday() ? almanacDay(addDays(date, -1), place) : undefined;
  return (
    <>
      <SlotsCard
        title="gowri"
        slots={gowriTimes(day)}
        earlier={eve && gowriTimes(eve)}
        words={({ name, start }) => [
          t(`almanac.gowri_${name}`),
          +start === +day.yamagandam.start ? t('almanac.yamagandam') : null,
        ]}
      />
      <SlotsCard
        title="horai"
        slots={horaiTimes(day)}
        earlier={eve && horaiTimes(eve)}
        words={({ name }) => t(`almanac.horai_${name}`)}
      />
    </>
  );
});

/** All that a tear-off calendar prints for one date. */
export const DailySheet = memo(function DailySheet({ date, place }: SheetProps) {
  const day = almanacDay(date, place);
  // The long tables lie below the first screenful, so they are drawn after it.
  const settled = useDeferredValue(date, '');
  return (
    <>
      <Notices day={day} place={place} />
      <MoonCard day={day} place={place} />
      <TimesCard day={day} />
      <FactCards day={day} />
      {settled && <Hours date={settled} place={place} />}
    </>
  );
});
