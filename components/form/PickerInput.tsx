import { useState, type ReactNode } from 'react';

import { PickField } from '@/components/ui';
import type { IconName } from '@/constants/icons';

import { FormField, type InputProps } from './FormField';

interface PickerInputProps extends InputProps {
  label: string;
  icon?: IconName;
  inWords(value: string): string | undefined;
  children(picker: { value: string; onPick(value: string): void; onClose(): void }): ReactNode;
}

/** A form's value shown in words, which a tap changes in the picker that `children` draws. */
export function PickerInput({ icon, inWords, children, ...input }: PickerInputProps) {
  const [open, setOpen] = useState(false);
  return (
    <FormField {...input}>
      {({ value, set, invalid }) => (
        <>
          <PickField
            label={input.label}
            icon={icon}
            text={inWords(value)}
            invalid={invalid}
            onPress={() => setOpen(true)}
            onClear={input.optional ? () => set('') : undefined}
          />
          {open && children({ value, onPick: set, onClose: () => setOpen(false) })}
        </>
      )}
    </FormField>
  );
}
