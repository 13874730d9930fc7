import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

/** Folds a form's rarer inputs into one row. They are in sight whenever one of `names` has a value or an error. */
export function MoreInputs({ names, children }: { names: string[]; children: ReactNode }) {
  const { t } = useWords();
  const { values, errors } = useFormikContext<Record<string, unknown>>();
  const [open, setOpen] = useState(false);
  if (!open && names.some((name) => values[name] || errors[name])) setOpen(true);
  return open ? (
    children
  ) : (
    <Button kind="text" icon="chevron-down" label={t('common.moreDetails')} onPress={() => setOpen(true)} />
  );
}
