import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';

import { ChoiceInput, PickInput } from '@/components/form';
import { Button, Card, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { rasiName, starName, tamilMonthName } from '@/locales/almanacNames';
import { tithiWords } from '@/locales/almanacWords';
import { rasisOfStar, type Signs, type TamilDateColumn, type TamilDateValues, type Yearly } from '@/rules/almanac';
import type { Bilingual } from '@/types/phrase';

import { SignsSheet } from './SignsSheet';

/** The month, then the numbers of `Signs`. */
const COLUMNS = {
  star: ['birthTamilMonth', 'birthStar', 'birthRasi'],
  remembrance: ['remembranceTamilMonth', 'remembranceTithi'],
} as const;

interface NumberedInputProps {
  name: TamilDateColumn;
  label: string;
  count: number;
  nameOf(number: number): Bilingual;
}

function NumberedInput({ count, nameOf, ...input }: NumberedInputProps) {
  const { say } = useWords();
  const options = Array.from({ length: count }, (_, index) => {
    const words = nameOf(index + 1);
    return { value: String(index + 1), label: say(words), keywords: `${words.ta} ${words.en}` };
  });
  return <PickInput {...input} options={options} optional />;
}

function YearlyInput({ kind, date, children }: { kind: Yearly['kind']; date?: string; children: ReactNode }) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<TamilDateValues>();
  const columns = COLUMNS[kind];
  const [unfolded, setUnfolded] = useState(columns.some((column) => values[column]));
  const [workingOut, setWorkingOut] = useState(false);

  function take({ month, numbers }: Signs) {
    const found = Object.fromEntries([month, ...numbers].map((number, index) => [columns[index], String(number)]));
    void setValues((current) => ({ ...current, ...found }));
  }

  if (!unfolded) {
    const icon = kind === 'star' ? 'star-outline' : 'flame-outline';
    return <Button kind="outline" icon={icon} label={t(`almanac.add_${kind}`)} onPress={() => setUnfolded(true)} />;
  }
  return (
    <Card testID={kind}>
      <SectionTitle title={t(`almanac.${kind}`)} />
      <Button kind="mint" label={t(`almanac.workOut_${kind}`)} onPress={() => setWorkingOut(true)} />
      <NumberedInput name={columns[0]} label={t('almanac.tamilMonth')} count={12} nameOf={tamilMonthName} />
      {children}
      {workingOut && <SignsSheet kind={kind} date={date} onPick={take} onClose={() => setWorkingOut(false)} />}
    </Card>
  );
}

/** A star birthday and a remembrance thithi, for a form with `tamilDateValues` and `tamilDateRules`. */
export function TamilDatesInput({ bornOn }: { bornOn?: string }) {
  const { t, say } = useWords();
  const rasis = rasisOfStar(+useFormikContext<TamilDateValues>().values.birthStar);
  return (
    <>
      <YearlyInput kind="star" date={bornOn}>
        <NumberedInput name="birthStar" label={t('almanac.nakshatra')} count={27} nameOf={starName} />
        {rasis.length > 1 && (
          <ChoiceInput
            name="birthRasi"
            label={t('almanac.rasi')}
            optional
            options={rasis.map((rasi) => ({ value: String(rasi), label: say(rasiName(rasi)) }))}
          />
        )}
      </YearlyInput>
      <YearlyInput kind="remembrance">
        <NumberedInput name="remembranceTithi" label={t('almanac.tithi')} count={30} nameOf={tithiWords} />
      </YearlyInput>
    </>
  );
}
