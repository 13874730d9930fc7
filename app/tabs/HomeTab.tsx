import { TodayCard } from '@/components/almanac/TodayCard';
import { HomeNotices } from '@/components/frame/HomeNotices';
import { SearchButton } from '@/components/frame/SearchButton';
import { HomeLinks } from '@/components/home/HomeLinks';
import { MonthCard } from '@/components/home/MonthCard';
import { ToDo, WeekAhead } from '@/components/home/WeekAhead';
import { Page, RoundButton } from '@/components/ui';
import { OwedCard } from '@/components/worth/OwedCard';
import { useToday } from '@/context/TodayContext';
import { useDayTitle } from '@/hooks/useDayTitle';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

export function HomeTab() {
  const { t, longDay } = useWords();
  const go = useGo();
  const today = useToday();
  const actions = (
    <>
      <SearchButton />
      <RoundButton icon="settings-outline" label={t('common.settings')} onPress={() => go.to({ screen: 'Settings' })} />
    </>
  );
  return (
    <Page tab lead title={useDayTitle(today)} subtitle={longDay(today)} actions={actions} band={<HomeLinks />}>
      <TodayCard />
      <ToDo />
      <HomeNotices />
      <MonthCard />
      <OwedCard withoutZeros />
      <WeekAhead />
    </Page>
  );
}
