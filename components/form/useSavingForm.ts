import type { FormikValues } from 'formik';
import { useEffect, useRef, type ReactNode } from 'react';

import { useReport } from '@/context/OutcomeContext';
import { useAskToLeave } from '@/hooks/useAskToLeave';
import type { Written } from '@/services/db/types';

import { useForm, type FormOptions } from './useForm';

export interface SavingFormProps<Values, Output, Saved> extends FormOptions<Values, Output> {
  /** `save(output).unwrap()`. Give `null` to stay on the form, as when the user answers no to a question. */
  onSave(output: Output, values: Values): Promise<Written<Saved> | null>;
  saveLabel?: string;
  /** Shown with Undo afterwards, in place of "Saved". */
  savedMessage?: string;
  children: ReactNode | ((form: { values: Values; set(changes: Partial<Values>): void }) => ReactNode);
}

/** A form that saves once and then closes, whether it is a screen or a sheet. */
export function useSavingForm<Values extends FormikValues, Output, Saved>(
  { initial, rules, onSave, savedMessage, children }: SavingFormProps<Values, Output, Saved>,
  onSaved: (saved: Saved) => void,
) {
  const askToLeave = useAskToLeave();
  const report = useReport();
  const saved = useRef(false);
  // On a form, the last record's Undo would be taken for this one's Cancel.
  useEffect(() => report(null), [report]);

  const form = useForm({
    initial,
    rules,
    async onSubmit(output, values) {
      const written = saved.current ? null : await onSave(output, values);
      if (!written) return;
      saved.current = true;
      report({ message: savedMessage ?? { key: 'common.saved' }, undo: written.undo });
      onSaved(written.value);
    },
  });

  const { values, setValues } = form.formik;
  const set = (changes: Partial<Values>) => void setValues((current) => ({ ...current, ...changes }));
  return {
    form,
    inputs: typeof children === 'function' ? children({ values, set }) : children,
    askToLeave,
  };
}
