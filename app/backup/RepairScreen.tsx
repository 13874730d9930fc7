import { AppText, CoverPage, ProgressBar, SuvadiMark } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

/** Shown while a damaged book is closed for repair. */
export function RepairScreen({ fraction }: { fraction: number }) {
  const { t } = useWords();
  return (
    <CoverPage band={<SuvadiMark size={120} />}>
      <ProgressBar label={t('repair.repairing')} fraction={fraction} />
      <AppText color="soft">{t('backup.keepOpen')}</AppText>
    </CoverPage>
  );
}
