import { Button, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Fault } from '@/utils/refusal';

/** Save is never greyed out: a tap on it shows what is missing. */
export function SaveBar({ form, label }: { form: { fault: Fault | null; submit(): Promise<void> }; label?: string }) {
  const { t, say } = useWords();
  return (
    <>
      {form.fault && <Notice tone="danger" text={say(form.fault)} />}
      <Button icon="mdi:check-bold" label={label ?? t('common.save')} onPress={form.submit} />
    </>
  );
}
