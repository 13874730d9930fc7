import { useFormikContext } from 'formik';

import type { Option } from '@/components/ui';
import type { Decimal } from '@/types/money';

import { ChoiceInput } from './ChoiceInput';
import type { InputProps } from './FormField';

interface UnitInputProps<Unit> extends InputProps {
  options: readonly Option<Unit>[];
  /** The field that holds the figure. It starts empty, or with a saved decimal. */
  of: string;
  convert(figure: Decimal, from: Unit, to: Unit): Decimal;
}

/** The unit says what a figure just typed means. A saved one is converted, and stays the same quantity. */
export function UnitInput<Unit extends string>({ of, convert, ...input }: UnitInputProps<Unit>) {
  const { values, initialValues, setValues } = useFormikContext<Record<string, string>>();
  const { name } = input;
  const saved = initialValues[of];
  const savedIn = (unit: Unit) => (saved ? convert(saved, initialValues[name] as Unit, unit) : '');

  function setUnit(unit: Unit) {
    const untouched = values[of] === savedIn(values[name] as Unit);
    void setValues({ ...values, [name]: unit, ...(untouched && { [of]: savedIn(unit) }) });
  }

  return <ChoiceInput {...input} segments onChange={setUnit} />;
}
