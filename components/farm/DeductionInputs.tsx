import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFormikContext } from 'formik';
import { Fragment, useState } from 'react';

import { AmountInput, PickInput } from '@/components/form';
import { useCategoryOptions } from '@/components/money/options';
import { PersonInput } from '@/components/people/PersonField';
import { Button, Chips, Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useBalancesQuery } from '@/store/feeds';

/** The field that holds a deduction says what it is for. */
const PURPOSES = ['deductions', 'expenseDeducted', 'creditDeducted'] as const;
type Purpose = (typeof PURPOSES)[number];

/** A milk bill's deductions, one for each purpose at most. The purpose is asked once there is an amount. */
export function DeductionInputs() {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<Record<Purpose | 'currency' | 'buyerId' | 'creditorId', string>>();
  const categories = useCategoryOptions('expense');
  const { currentData: owed } = useBalancesQuery(values.buyerId ? { personId: values.buyerId } : skipToken);
  const credit = owed?.find(({ side, link }) => side === 'payable' && link?.screen === 'Credit');
  const [rows, setRows] = useState<Purpose[]>(() => {
    const filled = PURPOSES.filter((purpose) => values[purpose]);
    return filled.length > 0 ? filled : ['deductions'];
  });
  const [unused] = PURPOSES.filter((purpose) => !rows.includes(purpose));

  function repurpose(from: Purpose, to: Purpose) {
    void setValues({ ...values, [from]: '', [to]: values[from], creditorId: values.creditorId || values.buyerId });
    setRows(rows.map((purpose) => (purpose === from ? to : purpose)));
  }

  return (
    <>
      {rows.map((purpose, index) => (
        <Fragment key={index}>
          <AmountInput
            name={purpose}
            label={index === 0 ? t('farm.deductions') : t('farm.deductionNumber', { number: index + 1 })}
            currency={values.currency}
            optional
            small
          />
          {values[purpose] !== '' && (
            <>
              <Chips
                options={PURPOSES.filter((other) => other === purpose || !rows.includes(other)).map((value) => ({
                  value,
                  label: t(`farm.for_${value}`),
                }))}
                value={purpose}
                onChange={(to) => repurpose(purpose, to)}
              />
              {purpose === 'expenseDeducted' && (
                <PickInput name="categoryId" label={t('money.category')} options={categories} />
              )}
              {purpose === 'creditDeducted' && <PersonInput name="creditorId" label={t('farm.of_creditor')} />}
            </>
          )}
        </Fragment>
      ))}
      {credit && !values.creditDeducted && rows.some((purpose) => values[purpose]) && (
        <Notice text={t('farm.creditWithBuyer', { money: credit.money })} />
      )}
      {unused && rows.every((purpose) => values[purpose]) && (
        <Button
          kind="text"
          icon="add-circle-outline"
          label={t('farm.addDeduction')}
          onPress={() => setRows([...rows, unused])}
        />
      )}
    </>
  );
}
