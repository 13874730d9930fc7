import { useState } from 'react';

import { Labelled, PickField, PickSheet, type LabelProps, type PickOption } from '@/components/ui';

interface PickerProps<Value> extends LabelProps {
  label: string;
  options: readonly PickOption<Value>[];
  value: Value;
  /** In place of the chosen option's label. */
  text?: string;
  onPick(value: Value): void;
}

/** One of many choices, outside a form. */
export function Picker<Value>({ options, value, text, onPick, ...labels }: PickerProps<Value>) {
  const [open, setOpen] = useState(false);
  const { label, error } = labels;
  return (
    <Labelled {...labels}>
      <PickField
        label={label}
        text={text ?? options.find((option) => option.value === value)?.label}
        invalid={!!error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet title={label} options={options} value={value} onPick={onPick} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}
