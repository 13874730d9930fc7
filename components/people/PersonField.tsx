import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { FormField, type InputProps } from '@/components/form';
import { PickField } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { usePersonCardQuery } from '@/store/people';

import { PersonSheet } from './PersonSheet';

interface PersonFieldProps {
  label: string;
  /** A person's id, or empty. */
  value: string;
  onChange(personId: string): void;
  optional?: boolean;
  invalid?: boolean;
  knownOnly?: boolean;
}

/** The one picker of people. */
export function PersonField({ label, value, onChange, optional, invalid, knownOnly }: PersonFieldProps) {
  const { say } = useWords();
  const [open, setOpen] = useState(false);
  const { currentData: person } = usePersonCardQuery(value || skipToken);
  return (
    <>
      <PickField
        label={label}
        icon="person-outline"
        text={say([person?.fullName, person?.village])}
        invalid={invalid}
        onPress={() => setOpen(true)}
        onClear={optional ? () => onChange('') : undefined}
      />
      {open && <PersonSheet title={label} knownOnly={knownOnly} onPick={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PersonInput({ name = 'personId', ...input }: Partial<InputProps> & { label: string }) {
  return (
    <FormField name={name} {...input}>
      {({ value, set, invalid }) => (
        <PersonField label={input.label} optional={input.optional} value={value} onChange={set} invalid={invalid} />
      )}
    </FormField>
  );
}
