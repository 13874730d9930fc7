import { useEffect, useState } from 'react';

import { TodayCard } from '@/components/almanac/TodayCard';
import { BackupCard } from '@/components/backup/BackupCard';
import { LimitBars } from '@/components/bills/LimitBars';
import { HomeNotices, UrgentNotices } from '@/components/frame/HomeNotices';
import { SearchButton } from '@/components/frame/SearchButton';
import { MonthCard } from '@/components/home/MonthCard';
import { ToDo } from '@/components/home/ToDo';
import { WeekAhead } from '@/components/home/WeekAhead';
import { LinkTiles, LoadingRows, Page, RoundButton } from '@/components/ui';
import { OwedCard } from '@/components/worth/OwedCard';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useDayTitle } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { useWeekAheadQuery } from '@/store/home';
import { nextFrame } from '@/utils/nextFrame';

/** The areas that have no tab. Without a farm, Moi has one. */
const LINKS = [
  { screen: 'MoiEvents', icon: 'gift', label: 'common.moi' },
  { screen: 'Calendar', icon: 'calendar', label: 'common.calendar' },
  { screen: 'Planner', icon: 'document-text', label: 'common.planner' },
] as const;

/** These cards start their reads once the first screenful has its figures. */
function BelowTheFold() {
  const today = useToday();
  const { data, error } = useWeekAheadQuery(today);
  const answered = !!(data ?? error);
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    if (answered) void nextFrame().then(() => setDrawn(true));
  }, [answered]);
  if (!drawn) return <LoadingRows />;
  return (
    <>
      <HomeNotices />
      <OwedCard withoutZeros />
      <LimitBars month={monthOf(today)} />
      <WeekAhead />
      <BackupCard />
    </>
  );
}

export function HomeTab() {
  const { t, longDay } = useWords();
  const go = useGo();
  const today = useToday();
  const { farming } = useSettings();
  const links = LINKS.filter(({ screen }) => farming || screen !== 'MoiEvents').map(({ screen, icon, label }) => ({
    icon,
    label: t(label),
    onPress: () => go.to({ screen }),
  }));
  const actions = (
    <>
      <SearchButton />
      <RoundButton icon="settings-outline" label={t('common.settings')} onPress={() => go.to({ screen: 'Settings' })} />
    </>
  );
  return (
    <Page
      tab
      lead
      title={useDayTitle(today)}
      subtitle={longDay(today)}
      actions={actions}
      band={<LinkTiles onBand links={links} />}
    >
      <UrgentNotices />
      <TodayCard />
      <ToDo />
      <MonthCard />
      <BelowTheFold />
    </Page>
  );
}
