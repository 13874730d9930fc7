import type { FormikValues } from 'formik';
import { useImperativeHandle, useRef, type Ref } from 'react';

import { SheetLayer, SheetPanel } from '@/components/ui';

import { SaveBar } from './SaveBar';
import { FormProvider } from './useForm';
import { useSavingForm, type SavingFormProps } from './useSavingForm';

interface FormSheetProps<Values, Output, Saved> extends SavingFormProps<Values, Output, Saved> {
  title: string;
  onClose(): void;
}

interface Leavable {
  leave(): Promise<void>;
}

/** A short form, in a sheet. */
export function FormSheet<Values extends FormikValues, Output, Saved>(props: FormSheetProps<Values, Output, Saved>) {
  const body = useRef<Leavable>(null);
  return (
    <SheetLayer title={props.title} onClose={() => body.current?.leave()}>
      <Body ref={body} {...props} />
    </SheetLayer>
  );
}

function Body<Values extends FormikValues, Output, Saved>({
  ref,
  ...props
}: FormSheetProps<Values, Output, Saved> & { ref: Ref<Leavable> }) {
  const { form, inputs, askToLeave } = useSavingForm(props, props.onClose);
  async function leave() {
    if (!form.formik.dirty || (await askToLeave())) props.onClose();
  }
  useImperativeHandle(ref, () => ({ leave }));
  return (
    <SheetPanel title={props.title} onClose={leave} footer={<SaveBar form={form} label={props.saveLabel} />}>
      <FormProvider form={form}>{inputs}</FormProvider>
    </SheetPanel>
  );
}
