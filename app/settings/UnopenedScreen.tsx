import { AppText, Button, EmptyList, Notice, Page, Segments } from '@/components/ui';
import { AskProvider } from '@/context/AskContext';
import type { Unopened } from '@/context/BookContext';
import { useAskToWipe } from '@/hooks/useAskToWipe';
import { useWords } from '@/hooks/useWords';
import { i18n } from '@/locales/i18n';
import { LANGUAGES } from '@/locales/languages';

/** Why the book did not open, and the way forward. The language is chosen here, since settings cannot be read. */
export function UnopenedScreen(state: Unopened) {
  return (
    <AskProvider>
      <Explanation {...state} />
    </AskProvider>
  );
}

function Explanation({ fault, repairFault, retry, repair, wipe }: Unopened) {
  const { t, say, lang } = useWords();
  const askToWipe = useAskToWipe();
  const unexpected = fault.key === 'errors.unexpected';
  const repairable = (unexpected || fault.key === 'backup.damaged') && repairFault?.key !== 'repair.impossible';
  const noRoom = repairFault?.key === 'errors.diskFull';
  const footer = repairable ? (
    <Button icon="construct" label={t('repair.repair')} onPress={repair} />
  ) : (
    <Button icon="refresh" label={t('common.retry')} onPress={retry} />
  );
  return (
    <Page title={t('common.appName')} back={false} footer={footer}>
      <Segments options={LANGUAGES} value={lang} onChange={(next) => i18n.changeLanguage(next)} />
      {repairFault && <Notice tone="danger" text={noRoom ? t('repair.noRoom') : say(repairFault)} />}
      <EmptyList
        tone="danger"
        icon="alert-circle"
        title={t('settings.unopened')}
        hint={t(unexpected ? 'settings.damaged' : fault.key)}
      />
      <AppText strong centered>
        {t(repairable ? 'repair.how' : 'settings.untouched')}
      </AppText>
      {repairable && <Button kind="outline" icon="refresh" label={t('common.retry')} onPress={retry} />}
      {((repairFault && !noRoom) || fault.key === 'errors.keyLost') && (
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
