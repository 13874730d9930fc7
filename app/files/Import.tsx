import { usePreventRemove } from '@react-navigation/native';

import { ImportBar } from '@/components/import/ImportBar';
import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportTotals } from '@/components/import/ImportTotals';
import { AppText, Card, Chips, EmptyList, Labelled, Notice, Page } from '@/components/ui';
import { useImport } from '@/hooks/useImport';
import { useWords } from '@/hooks/useWords';
import { IMPORT_TARGETS } from '@/rules/importing/columns';
import { formatNumber } from '@/rules/money';
import type { ImportTarget } from '@/types/importing';
import type { ScreenProps } from '@/types/routes';

export function Import({ route }: ScreenProps<{ target?: ImportTarget; eventId?: string } | undefined>) {
  const { t, say } = useWords();
  const importing = useImport(route.params?.target ?? 'moi', route.params?.eventId);
  const { target, preview, plan, imported, progress, fileFault } = importing;
  // Leaving now would take away the one chance to undo.
  usePreventRemove(progress?.label === 'importing.adding', () => {});

  return (
    <Page
      key={imported}
      title={t('importing.title')}
      footer={<ImportBar importing={importing} openedFrom={route.params?.eventId} />}
    >
      {plan && imported !== undefined ? (
        <>
          <EmptyList
            icon="checkmark"
            title={t('importing.added', { count: imported, number: formatNumber(imported) })}
            hint={t('importing.addedHint')}
          />
          {plan.totals.length > 0 && (
            <Card>
              <ImportTotals plan={plan} />
            </Card>
          )}
        </>
      ) : (
        <>
          {fileFault && <Notice tone="danger" text={say(fileFault)} />}
          <Labelled label={t('importing.what')}>
            <Chips
              options={IMPORT_TARGETS.map((value) => ({ value, label: t(`common.${value}`) }))}
              value={target}
              onChange={importing.chooseTarget}
            />
          </Labelled>
          {preview && plan ? (
            <ImportPreview importing={importing} preview={preview} plan={plan} />
          ) : (
            <>
              <EmptyList icon="document-attach" title={t('importing.start')} hint={t(`importing.hint_${target}`)} />
              <AppText size="label" color="soft" centered>
                {t('importing.promise')}
              </AppText>
            </>
          )}
        </>
      )}
    </Page>
  );
}
