import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

import { NumberInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { litresPhrase } from '@/rules/milk';
import { useLitresLoggedQuery } from '@/store/farm';

export const proposedLitres = (logged: string) => (logged === '0' ? '' : logged);

/** A bill's litres. They follow the log as the period changes, until the buyer's own figure is typed. */
export function BillLitresInput() {
  const { t } = useWords();
  const { values, setFieldValue } = useFormikContext<Record<'fromDate' | 'toDate' | 'litres', string>>();
  const { currentData: logged } = useLitresLoggedQuery({ from: values.fromDate, to: values.toDate });
  const proposal = logged && proposedLitres(logged);
  const lastProposal = useRef(proposal);

  useEffect(() => {
    if (proposal === undefined || proposal === lastProposal.current) return;
    if (values.litres === lastProposal.current) void setFieldValue('litres', proposal);
    lastProposal.current = proposal;
  }, [proposal, values.litres, setFieldValue]);

  const hint = logged && t('farm.logged', { litres: litresPhrase(logged) });
  return <NumberInput name="litres" label={t('farm.litres')} hint={hint} />;
}
