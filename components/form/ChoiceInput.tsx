import { Card, Chips, PickSheet, Segments, SwitchRow, type PickOption } from '@/components/ui';
import type { IconName } from '@/constants/icons';

import { FormField, type InputProps } from './FormField';
import { PickerInput } from './PickerInput';

interface ChoiceInputProps<Value> extends InputProps {
  options: readonly PickOption<Value>[];
  /** Joined segments, for two or three choices. */
  segments?: boolean;
  /** Takes over setting the value, where a choice changes other values with it. */
  onChange?(value: Value): void;
}

/** One of a few choices, all in sight. */
export function ChoiceInput<Value>({ options, segments, onChange, ...input }: ChoiceInputProps<Value>) {
  const Choices = segments ? Segments : Chips;
  return (
    <FormField<Value> {...input}>
      {({ value, set }) => <Choices options={options} value={value} onChange={onChange ?? set} />}
    </FormField>
  );
}

interface PickInputProps extends InputProps {
  label: string;
  options: readonly PickOption<string>[];
  icon?: IconName;
}

/** One of many choices, picked in a sheet. */
export function PickInput({ options, ...input }: PickInputProps) {
  return (
    <PickerInput {...input} inWords={(value) => options.find((option) => option.value === value)?.label}>
      {(picker) => <PickSheet title={input.label} options={options} {...picker} />}
    </PickerInput>
  );
}

export function SwitchInput({ name, label, hint }: InputProps & { label: string }) {
  return (
    <FormField<boolean> name={name}>
      {({ value, set }) => (
        <Card rows>
          <SwitchRow title={label} detail={hint} value={value} onChange={set} />
        </Card>
      )}
    </FormField>
  );
}
