import { useState } from 'react';

import { Card, DateDialog, DateStepper } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { monthOf, shiftMonth } from '@/rules/dates';
import type { Month } from '@/types/calendar';

import { FormField, type InputProps } from './FormField';

/** A month, stepped with arrows or picked by any of its days. `onChange` takes over setting it. */
export function MonthInput({ onChange, ...input }: InputProps & { onChange?(month: Month): void }) {
  const { month } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <FormField {...input}>
      {({ value, set }) => (
        <>
          <Card rows>
            <DateStepper
              label={month(value)}
              onStep={(step) => (onChange ?? set)(shiftMonth(value, step))}
              onPress={() => setOpen(true)}
            />
          </Card>
          {open && (
            <DateDialog
              value={`${value}-01`}
              onPick={(day) => (onChange ?? set)(monthOf(day))}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
