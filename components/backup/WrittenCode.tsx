import { AppText, Card, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { isBackupCode } from '@/rules/passphrase';

/** The code or passphrase, large enough to copy onto paper. */
export function WrittenCode({ passphrase }: { passphrase: string }) {
  const { t } = useWords();
  const isCode = isBackupCode(passphrase);
  return (
    <>
      <AppText size="heading">{t('backup.writeDown')}</AppText>
      <Card>
        <AppText testID="backup-code" size={isCode ? 'large' : 'title'} color="onTint" centered>
          {isCode ? passphrase.replace(/^(\d+ \d+ \d+) /, '$1\n') : passphrase}
        </AppText>
      </Card>
      <Notice tone="warn" icon="key" text={t('backup.noRecovery')} />
    </>
  );
}
