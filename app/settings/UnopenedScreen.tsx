import { AppText, Button, EmptyList, Page, Segments } from '@/components/ui';
import { AskProvider } from '@/context/AskContext';
import type { Unopened } from '@/context/BookContext';
import { useAskToWipe } from '@/hooks/useAskToWipe';
import { useWords } from '@/hooks/useWords';
import { i18n } from '@/locales/i18n';
import { LANGUAGES } from '@/locales/words';

/** Why the book did not open, and the way forward. The language is chosen here, since settings cannot be read. */
export function UnopenedScreen(state: Unopened) {
  return (
    <AskProvider>
      <Explanation {...state} />
    </AskProvider>
  );
}

function Explanation({ fault, retry, wipe }: Unopened) {
  const { t, lang } = useWords();
  const askToWipe = useAskToWipe();
  const damaged = fault.key === 'errors.unexpected';
  return (
    <Page
      title={t('common.appName')}
      back={false}
      footer={<Button icon="refresh" label={t('common.retry')} onPress={retry} />}
    >
      <Segments options={LANGUAGES} value={lang} onChange={(next) => i18n.changeLanguage(next)} />
      <EmptyList
        tone="danger"
        icon="alert-circle"
        title={t('settings.unopened')}
        hint={t(damaged ? 'settings.damaged' : fault.key)}
      />
      <AppText strong centered>
        {t('settings.untouched')}
      </AppText>
      {(damaged || fault.key === 'errors.keyLost') && (
        <>
          <AppText size="label" color="soft" centered>
            {t('settings.startAfreshHint')}
          </AppText>
          <Button
            kind="outline"
            label={t('settings.startAfresh')}
            onPress={async () => (await askToWipe()) && wipe()}
          />
        </>
      )}
    </Page>
  );
}
