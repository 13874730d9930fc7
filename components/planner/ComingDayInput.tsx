import { useField } from 'formik';

import { DayInput, type InputProps } from '@/components/form';
import { Chip, Column, Row } from '@/components/ui';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { addDays } from '@/rules/dates';

/** A date ahead, with today and tomorrow one tap away. */
export function ComingDayInput(input: InputProps & { label: string }) {
  const { t } = useWords();
  const today = useToday();
  const [{ value }, , { setValue }] = useField<string>(input.name);
  return (
    <Column>
      <DayInput {...input} />
      <Row wrap>
        {(['today', 'tomorrow'] as const).map((name, days) => {
          const day = addDays(today, days);
          return (
            <Chip key={name} label={t(`common.${name}`)} chosen={value === day} onPress={() => void setValue(day)} />
          );
        })}
      </Row>
    </Column>
  );
}
