import { AppText, Card, ProgressBar } from '@/components/ui';

/** A job that may take minutes. */
export function LongJob({ label, hint, fraction }: { label: string; hint: string; fraction: number }) {
  return (
    <Card>
      <ProgressBar label={label} fraction={fraction} />
      <AppText color="soft">{hint}</AppText>
    </Card>
  );
}
