import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

import { NumberInput } from '@/components/form';
import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { litresPhrase, type BillPeriod } from '@/rules/milk';
import { useLitresLoggedQuery } from '@/store/farm';

export const proposedLitres = (logged: string) => (logged === '0' ? '' : logged);

interface BillLitresInputProps {
  period: BillPeriod;
  /** What the log held for this period when the bill was saved. */
  loggedBefore?: string;
}

/** A bill's litres. They follow the log as the period changes, until the buyer's own figure is typed. */
export function BillLitresInput({ period, loggedBefore }: BillLitresInputProps) {
  const { t } = useWords();
  const { values, setFieldValue } = useFormikContext<{ litres: string }>();
  const { currentData: logged } = useLitresLoggedQuery(period);
  const proposal = logged && proposedLitres(logged);
  const lastProposal = useRef(proposal);

  useEffect(() => {
    if (proposal === undefined || proposal === lastProposal.current) return;
    if (values.litres === lastProposal.current) void setFieldValue('litres', proposal);
    lastProposal.current = proposal;
  }, [proposal, values.litres, setFieldValue]);

  const hint = logged && t('farm.logged', { litres: litresPhrase(logged) });
  const follow = { label: t('farm.useLog'), onPress: () => void setFieldValue('litres', proposal) };
  return (
    <>
      {logged && loggedBefore && logged !== loggedBefore ? (
        <Notice
          tone="warn"
          text={t('farm.logChangedHint', { before: litresPhrase(loggedBefore), now: litresPhrase(logged) })}
          action={values.litres === proposal ? undefined : follow}
        />
      ) : null}
      <NumberInput name="litres" label={t('farm.litres')} hint={hint} />
    </>
  );
}
