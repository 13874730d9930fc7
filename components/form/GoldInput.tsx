import { useFormikContext } from 'formik';

import { Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { parseNumber } from '@/rules/amount';
import { goldPhrase, toGrams, type GoldUnit } from '@/rules/gold';

import { ChoiceInput } from './ChoiceInput';
import { NumberInput, type TextInputProps } from './TextInput';

/** A weight of gold in the unit that the form's `goldUnit` names. Its rule is `typed.gold(goldUnit)`. */
export function GoldInput(input: TextInputProps) {
  const { t, say } = useWords();
  const { values } = useFormikContext<Record<string, string> & { goldUnit: GoldUnit }>();
  const weight = parseNumber(values[input.name] ?? '');
  return (
    <Column>
      <NumberInput {...input} hint={weight ? say(goldPhrase(toGrams(weight, values.goldUnit))) : input.hint} />
      <ChoiceInput
        name="goldUnit"
        segments
        options={(['grams', 'pavun'] as const).map((value) => ({ value, label: t(`common.${value}`) }))}
      />
    </Column>
  );
}
