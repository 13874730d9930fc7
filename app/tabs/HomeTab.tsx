import { TodayCard } from '@/components/almanac/TodayCard';
import { HomeNotices } from '@/components/frame/HomeNotices';
import { SearchButton } from '@/components/frame/SearchButton';
import { MonthCard } from '@/components/home/MonthCard';
import { WeekAhead } from '@/components/home/WeekAhead';
import { OwedCard } from '@/components/worth/OwedCard';
import { Page, RoundButton, Row, Shortcut } from '@/components/ui';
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
    <Page tab lead title={useDayTitle(today)} subtitle={longDay(today)} actions={actions}>
      <TodayCard />
      <Row wrap gap="xs">
        <Shortcut icon="gift" label={t('common.moi')} onPress={() => go.to({ screen: 'MoiEvents' })} />
        <Shortcut icon="sunny" label={t('common.panchangam')} onPress={() => go.to({ screen: 'Panchangam' })} />
        <Shortcut icon="calendar" label={t('common.calendar')} onPress={() => go.to({ screen: 'Calendar' })} />
        <Shortcut
          icon="document-text"
          width={60}
          label={t('common.planner')}
          onPress={() => go.to({ screen: 'Planner' })}
        />
      </Row>
      <HomeNotices />
      <OwedCard />
      <WeekAhead />
      <MonthCard />
    </Page>
  );
}
