import { useFormikContext } from 'formik';

import { Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { parseNumber } from '@/rules/amount';
import { fromGrams, GOLD_PLACES, goldPhrase, toGrams, type GoldUnit } from '@/rules/gold';

import { NumberInput, type TextInputProps } from './TextInput';
import { UnitInput } from './UnitInput';

/** A weight of gold in the unit that the form's `goldUnit` names. Its rule is `typed.gold(goldUnit)`. */
export function GoldInput(input: TextInputProps) {
  const { t, say } = useWords();
  const { values } = useFormikContext<Record<string, string> & { goldUnit: GoldUnit }>();
  const weight = parseNumber(values[input.name] ?? '', GOLD_PLACES);
  return (
    <Column>
      <NumberInput {...input} hint={weight ? say(goldPhrase(toGrams(weight, values.goldUnit))) : input.hint} />
      <UnitInput
        name="goldUnit"
        of={input.name}
        options={(['grams', 'pavun'] as const).map((value) => ({ value, label: t(`common.${value}`) }))}
        convert={(saved, from, to) => fromGrams(toGrams(saved, from), to)}
      />
    </Column>
  );
}
