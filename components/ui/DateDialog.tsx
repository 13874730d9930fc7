import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/useWords';

interface DateDialogProps {
  mode?: 'date' | 'time';
  value: string;
  onPick(value: string): void;
  onClose(): void;
}

/** The phone's own date or time picker, open while it is mounted. */
export function DateDialog({ mode = 'date', value, onPick, onClose }: DateDialogProps) {
  const { DatePicker } = useDevice().display;
  const { t } = useWords();
  return (
    <DatePicker
      mode={mode}
      value={value}
      words={{ title: t(`common.${mode}`), ok: t('common.ok'), cancel: t('common.cancel') }}
      onCancel={onClose}
      onPick={(picked) => {
        onClose();
        onPick(picked);
      }}
    />
  );
}
