import { FormikProvider, useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { ReportContext } from '@/context/OutcomeContext';
import { requiredContext } from '@/context/required';
import { useOnce } from '@/hooks/useOnce';
import { faultsByField } from '@/rules/typed';
import { faultOf, type Fault } from '@/utils/refusal';

export interface FormOptions<Values, Output> {
  /** What the fields start with. Whatever is typed or picked is a string, empty for nothing. */
  initial: Values;
  /** The rules of `rules/typed`, field by field. They may depend on the other values, such as the currency. */
  rules(values: Values): z.ZodType<Output>;
}

interface FormState {
  /** The names of the fields on the screen, in order. */
  fields: Set<string>;
  /** The first bad field of the last attempt, to scroll to. */
  refused: { field?: string } | null;
  submit(): Promise<void>;
}

const [FormStateContext, useFormState] = requiredContext<FormState>('Form');
export { useFormState };

/** By then the screen has slid in, and nobody has begun to type. */
const OPENED_MS = 400;

/** Formik with our rules and refusals. Whatever fails, the values stay. */
export function useForm<Values extends FormikValues, Output>({
  initial,
  rules,
  onSubmit,
}: FormOptions<Values, Output> & { onSubmit(output: Output, values: Values): Promise<unknown> }) {
  const [fields] = useState(() => new Set<string>());
  const [refused, setRefused] = useState<FormState['refused']>(null);
  /** A failure that belongs to no field on the screen. */
  const [fault, setFault] = useState<Fault | null>(null);

  // The lock's forms lie outside the strip's provider.
  const report = useContext(ReportContext);

  const formik = useFormik<Values>({
    initialValues: initial,
    validateOnBlur: false,
    // Errors appear at the first attempt to save, and from then on follow the typing.
    validateOnChange: refused !== null,
    validate: (values) => {
      const { error } = rules(values).safeParse(values);
      return error && faultsByField(error);
    },
    onSubmit: (values) => onSubmit(rules(values).parse(values), values),
  });

  // The first rules of a launch load zod, which Save should not wait for.
  const loadRules = useEffectEvent(() => rules(initial));
  useEffect(() => {
    const timer = setTimeout(() => loadRules(), OPENED_MS);
    return () => clearTimeout(timer);
  }, []);

  function refuse(faults: Record<string, Fault>) {
    const field = [...fields].find((name) => name in faults);
    formik.setErrors(faults as object as FormikErrors<Values>);
    setRefused({ field });
    setFault(field ? null : (Object.values(faults)[0] ?? null));
  }

  const [submit] = useOnce(async () => {
    // What an earlier action came to must not stand beside what this one comes to.
    report?.(null);
    const { error } = rules(formik.values).safeParse(formik.values);
    if (error) return refuse(faultsByField(error));
    try {
      await formik.submitForm();
      setRefused(null);
      setFault(null);
    } catch (thrown) {
      const failure = faultOf(thrown);
      refuse({ [failure.field ?? '']: failure });
    }
  });

  return { formik, fault, fields, refused, submit };
}

/** Puts a form within reach of the inputs below it. */
export function FormProvider<Values extends FormikValues>({
  form,
  children,
}: {
  form: ReturnType<typeof useForm<Values, unknown>>;
  children: ReactNode;
}) {
  return (
    <FormikProvider value={form.formik}>
      <FormStateContext value={form}>{children}</FormStateContext>
    </FormikProvider>
  );
}
