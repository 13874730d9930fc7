import { useState } from 'react';

import { AppText, Button, Card, Notice, Page } from '@/components/ui';
import type { DateDoubt } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';

export function DateQuestion({ today, lastWritten, confirm }: DateDoubt) {
  const { t, longDay, weekday } = useWords();
  const [wrong, setWrong] = useState(false);
  const answers = wrong ? (
    <Button kind="outline" label={t('common.back')} onPress={() => setWrong(false)} />
  ) : (
    <>
      <Button label={t('sync.date_right')} onPress={confirm} />
      <Button kind="outline" label={t('sync.date_wrong')} onPress={() => setWrong(true)} />
    </>
  );
  return (
    <Page title={t('sync.date_question')} back={false} footer={answers}>
      {wrong && <Notice tone="danger" icon="settings-outline" text={t('sync.date_howToFix')} />}
      <Card testID="phone-date">
        <AppText color="soft" centered>
          {t('sync.date_phoneSays')}
        </AppText>
        <AppText size="title" centered>
          {weekday(today)}, {longDay(today).slice(0, -5)}
        </AppText>
        <AppText size="hero" centered>
          {today.slice(0, 4)}
        </AppText>
      </Card>
      <Notice tone="warn" icon="calendar" text={t('sync.date_lastWritten', { day: longDay(lastWritten) })} />
      <AppText color="soft">{t('sync.date_why')}</AppText>
    </Page>
  );
}
