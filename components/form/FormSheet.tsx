import type { FormikValues } from 'formik';
import { useImperativeHandle, useRef, type Ref } from 'react';

import { Sheet } from '@/components/ui';

import { SaveBar } from './SaveBar';
import { FormProvider } from './useForm';
import { useSavingForm, type SavingFormProps } from './useSavingForm';

interface FormSheetProps<Values, Output, Saved> extends SavingFormProps<Values, Output, Saved> {
  title: string;
  onClose(): void;
}

interface Leavable {
  mayLeave(): Promise<boolean>;
}

/** A form of one or two fields, in a sheet. */
export function FormSheet<Values extends FormikValues, Output, Saved>(props: FormSheetProps<Values, Output, Saved>) {
  const body = useRef<Leavable>(null);
  return (
    <Sheet title={props.title} onClose={async () => (await body.current?.mayLeave()) && props.onClose()}>
      <Body ref={body} {...props} />
    </Sheet>
  );
}

function Body<Values extends FormikValues, Output, Saved>({
  ref,
  ...props
}: FormSheetProps<Values, Output, Saved> & { ref: Ref<Leavable> }) {
  const { form, inputs, askToLeave } = useSavingForm(props, props.onClose);
  useImperativeHandle(ref, () => ({ mayLeave: async () => !form.formik.dirty || askToLeave() }));
  return (
    <FormProvider form={form}>
      {inputs}
      <SaveBar form={form} label={props.saveLabel} />
    </FormProvider>
  );
}
