import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, useState } from 'react';

import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { RecordMenu } from '@/components/records/RecordMenu';
import { Page } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useGo } from '@/hooks/useGo';
import type { RecordRef } from '@/schema';
import type { Link } from '@/types/routes';

import { SaveBar } from './SaveBar';
import { FormProvider } from './useForm';
import { useSavingForm, type SavingFormProps } from './useSavingForm';

export interface FormScreenProps<Values, Output, Saved> extends SavingFormProps<Values, Output, Saved> {
  title: string;
  subtitle?: string;
  /** The record being edited, which can then be deleted from here. */
  record?: RecordRef;
  /** The screen that takes the form's place after a save. Without one, it goes back. */
  next?(saved: Saved): Link | undefined;
}

export function FormScreen<Values extends FormikValues, Output, Saved>(props: FormScreenProps<Values, Output, Saved>) {
  const { title, subtitle, record, next, saveLabel } = props;
  const navigation = useNavigation();
  const go = useGo();
  const [exit, setExit] = useState<{ to?: Link } | null>(null);
  const { form, inputs, askToLeave } = useSavingForm(props, (saved) => setExit({ to: next?.(saved) }));

  // Coming back from another screen, such as the one that added a category, does not bring that screen's Undo.
  const report = useReport();
  useEffect(() => navigation.addListener('focus', () => report(null)), [navigation, report]);

  usePreventRemove(form.formik.dirty && !exit, async ({ data }) => {
    if (await askToLeave()) navigation.dispatch(data.action);
  });

  // Leaves only after a render has lifted the guard above.
  useEffect(() => {
    if (exit?.to) go.replace(exit.to);
    else if (exit) go.back();
  }, [exit, go]);

  return (
    <Page
      title={title}
      subtitle={subtitle}
      actions={record && <RecordMenu record={record} onDeleted={() => setExit({})} />}
      footer={<SaveBar form={form} label={saveLabel} />}
    >
      <FormProvider form={form}>{inputs}</FormProvider>
      {record && <RecordPhotos {...record} />}
    </Page>
  );
}
