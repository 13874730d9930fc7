import { AppText, Card, IconDisc, Page, Row } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { PRIVACY_POLICY } from '@/locales/privacy';

export function Privacy() {
  const { t, say } = useWords();
  const large = useLargeText();
  return (
    <Page title={t('settings.privacy')}>
      {PRIVACY_POLICY.map(({ icon, title, text }) => (
        <Card key={icon}>
          <Row gap="md">
            {!large && <IconDisc icon={icon} />}
            <AppText role="heading" strong fill>
              {say(title)}
            </AppText>
          </Row>
          <AppText size="label" color="soft">
            {say(text)}
          </AppText>
        </Card>
      ))}
    </Page>
  );
}
