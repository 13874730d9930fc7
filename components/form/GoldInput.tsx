import { useFormikContext } from 'formik';

import { Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { parseNumber } from '@/rules/amount';
import { fromGrams, GOLD_PLACES, goldPhrase, toGrams, type GoldUnit } from '@/rules/gold';

import { ChoiceInput } from './ChoiceInput';
import { NumberInput, type TextInputProps } from './TextInput';

type Values = Record<string, string> & { goldUnit: GoldUnit };

/** A weight of gold in the unit that the form's `goldUnit` names. Its rule is `typed.gold(goldUnit)`. */
export function GoldInput(input: TextInputProps) {
  const { t, say } = useWords();
  const { values, initialValues, setValues } = useFormikContext<Values>();

  function gramsIn(form: Values) {
    const weight = parseNumber(form[input.name] ?? '', GOLD_PLACES);
    return weight && toGrams(weight, form.goldUnit);
  }
  const [grams, saved] = [gramsIn(values), gramsIn(initialValues)];

  // The unit says what a number just typed means. The saved weight is converted, and stays the same gold.
  function setUnit(goldUnit: GoldUnit) {
    const text = values[input.name]!;
    const weight = saved && text === fromGrams(saved, values.goldUnit) ? fromGrams(saved, goldUnit) : text;
    void setValues({ ...values, [input.name]: weight, goldUnit });
  }

  return (
    <Column>
      <NumberInput {...input} hint={grams ? say(goldPhrase(grams)) : input.hint} />
      <ChoiceInput
        name="goldUnit"
        segments
        options={(['grams', 'pavun'] as const).map((value) => ({ value, label: t(`common.${value}`) }))}
        onChange={setUnit}
      />
    </Column>
  );
}
