import { AppText, Card, ProgressBar } from '@/components/ui';
import { useKeepAwake } from '@/hooks/useKeepAwake';

/** A job that may take minutes. The screen stays on for as long as this is shown. */
export function LongJob({ label, hint, fraction }: { label: string; hint: string; fraction: number }) {
  useKeepAwake();
  return (
    <Card>
      <ProgressBar label={label} fraction={fraction} />
      <AppText color="soft">{hint}</AppText>
    </Card>
  );
}
