import { useState } from 'react';

import { Labelled, PickField, PickSheet } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Month } from '@/types/calendar';

interface MonthFieldProps {
  label: string;
  months: Month[];
  value: Month;
  onChange(month: Month): void;
}

export function MonthField({ label, months, value, onChange }: MonthFieldProps) {
  const { month, shortMonth } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label}>
      <PickField label={label} text={`${shortMonth(value)} ${value.slice(0, 4)}`} onPress={() => setOpen(true)} />
      {open && (
        <PickSheet
          title={label}
          options={months.map((each) => ({ value: each, label: month(each) }))}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
