import { useField } from 'formik';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Labelled, RevealContext, type LabelProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Fault } from '@/utils/refusal';

import { useFormState } from './useForm';

export interface InputProps extends Omit<LabelProps, 'error'> {
  name: string;
}

export interface Binding<Value> {
  value: Value;
  set(value: Value): void;
  invalid: boolean;
}

/** Binds any control to one of the form's values, with its label above and its error below. */
export function FormField<Value = string>({
  name,
  children,
  ...label
}: InputProps & { children(binding: Binding<Value>): ReactNode }) {
  const { say } = useWords();
  const [, { value, error }, { setValue }] = useField<Value>(name);
  const { fields, refused } = useFormState();
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);

  useEffect(() => {
    fields.add(name);
    return () => void fields.delete(name);
  }, [fields, name]);

  useEffect(() => {
    if (refused?.field === name && view.current) reveal(view.current);
  }, [refused, name, reveal]);

  return (
    <Labelled ref={view} {...label} error={say(error as Fault | undefined)}>
      {children({ value, set: (next) => void setValue(next), invalid: !!error })}
    </Labelled>
  );
}
