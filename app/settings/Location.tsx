import { LocationChoices } from '@/components/settings/LocationChoices';
import { Button, Page } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

export function Location() {
  const { t } = useWords();
  return (
    <Page
      title={t('settings.location')}
      footer={<Button icon="mdi:check-bold" label={t('common.ok')} onPress={useGo().back} />}
    >
      <LocationChoices />
    </Page>
  );
}
