import type { ReactNode } from 'react';

import { AppText, Button, ChoiceCard, Column, CoverPage, Icon, Row, SuvadiMark } from '@/components/ui';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { wordsIn } from '@/locales/words';

export function Welcome({ footer }: { footer: ReactNode }) {
  const { t, lang } = useWords();
  const go = useGo();
  const change = useChangeSettings();
  const band = (
    <>
      <SuvadiMark size={150} />
      <AppText role="heading" size="name" color="onBand">
        {t('common.appName')}
      </AppText>
      <AppText color="onBandSoft" centered>
        {t('settings.tagline')}
      </AppText>
    </>
  );
  return (
    <CoverPage band={band} footer={footer}>
      <Column gap="none">
        <AppText size="heading">{wordsIn.ta.t('settings.chooseLanguage')}</AppText>
        <AppText size="label" color="soft">
          {wordsIn.en.t('settings.chooseLanguage')}
        </AppText>
      </Column>
      {Object.values(wordsIn).map((words) => (
        <ChoiceCard
          key={words.lang}
          initialOf={words.t('settings.ownLetter')}
          title={words.t('settings.ownName')}
          detail={words.t('settings.continueIn')}
          chosen={words.lang === lang}
          onPress={() => change({ lang: words.lang })}
        />
      ))}
      <Row>
        <Icon name="shield-checkmark" color="action" />
        <AppText size="label" color="soft" fill>
          {t('settings.private')}
        </AppText>
      </Row>
      <Button
        kind="text"
        icon="archive-outline"
        label={t('backup.restoreTitle')}
        onPress={() => go.to({ screen: 'Restore' })}
      />
    </CoverPage>
  );
}
