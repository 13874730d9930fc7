import { useContext, useEffect } from 'react';

import { CoveredContext } from '@/context/CoveredContext';
import { useDevice } from '@/context/DeviceContext';
import { useWords } from '@/hooks/useWords';

import { shieldScreen, useShieldDown } from './TapShield';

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
  const mayOpen = useShieldDown();

  // It is a window of its own, which the lock cannot cover.
  const covered = useContext(CoveredContext);
  useEffect(() => {
    if (covered) onClose();
  }, [covered, onClose]);

  function close() {
    shieldScreen();
    onClose();
  }

  if (!mayOpen) return null;
  return (
    <DatePicker
      mode={mode}
      value={value}
      words={{ title: t(`common.${mode}`), ok: t('common.ok'), cancel: t('common.cancel') }}
      onCancel={close}
      onPick={(picked) => {
        close();
        onPick(picked);
      }}
    />
  );
}
