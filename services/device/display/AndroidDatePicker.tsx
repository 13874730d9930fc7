import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/types/device/display';

import { fromPicker, toPicker } from './pickerValue';

/** The system's dialog. The library's own component would jump back to `value` whenever a callback changed. */
export function AndroidDatePicker({ mode, value, words: { ok, cancel }, onPick, onCancel }: DatePickerProps) {
  const picked = useEffectEvent(onPick);
  const cancelled = useEffectEvent(onCancel);

  useEffect(() => {
    let open = true;
    DateTimePickerAndroid.open({
      mode,
      value: toPicker(mode, value),
      positiveButton: { label: ok },
      negativeButton: { label: cancel },
      onValueChange: (_event, date) => open && picked(fromPicker(mode, date)),
      onDismiss: () => open && cancelled(),
      onError: () => open && cancelled(),
    });
    return () => {
      open = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, ok, cancel]);

  return null;
}
