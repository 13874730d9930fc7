import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';

import { ChoiceInput, DayInput, PickInput } from '@/components/form';
import { Button, Card, Notice, SectionTitle } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { rasiName, starName, tamilMonthName } from '@/locales/almanacNames';
import { tithiWords } from '@/locales/almanacWords';
import { rasisOfStar, type Signs, type TamilDateColumn, type TamilDateValues, type Yearly } from '@/rules/almanac';
import type { Day } from '@/types/calendar';
import type { Bilingual } from '@/types/phrase';

import { SignsSheet } from './SignsSheet';

/** Each list starts with the month, and then the numbers of `Signs`. */
const COLUMNS = {
  star: ['birthTamilMonth', 'birthStar', 'birthRasi'],
  remembrance: ['remembranceTamilMonth', 'remembranceTithi', 'diedOn'],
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

interface YearlyInputProps {
  kind: Yearly['kind'];
  date?: string;
  /** The other values of the form that follow from the date which the signs were worked out from. */
  valuesFrom(date: Day): object | undefined;
  children: ReactNode;
}

function YearlyInput({ kind, date, valuesFrom, children }: YearlyInputProps) {
  const { t } = useWords();
  const { values, setValues } = useFormikContext<TamilDateValues>();
  const columns = COLUMNS[kind];
  const [unfolded, setUnfolded] = useState(columns.some((column) => values[column]));
  const [workingOut, setWorkingOut] = useState(false);
  const set = (changes: object) => void setValues((current) => ({ ...current, ...changes }));

  function take({ month, numbers }: Signs, from: Day) {
    const found = Object.fromEntries([month, ...numbers].map((number, index) => [columns[index], String(number)]));
    set({ ...found, ...valuesFrom(from) });
  }

  function clear() {
    set(Object.fromEntries(columns.map((column) => [column, ''])));
    setUnfolded(false);
  }

  if (!unfolded) {
    const icon = kind === 'star' ? 'star-outline' : 'flame-outline';
    return <Button kind="outline" icon={icon} label={t(`almanac.add_${kind}`)} onPress={() => setUnfolded(true)} />;
  }
  return (
    <Card testID={kind}>
      <SectionTitle title={t(`almanac.${kind}`)} />
      {kind === 'remembrance' && (
        <Notice
          tone="warn"
          text={t('almanac.marksDeath')}
          action={{ label: t('almanac.removeRemembrance'), onPress: clear }}
        />
      )}
      <Button kind="mint" label={t(`almanac.workOut_${kind}`)} onPress={() => setWorkingOut(true)} />
      <NumberedInput name={columns[0]} label={t('almanac.tamilMonth')} count={12} nameOf={tamilMonthName} />
      {children}
      {workingOut && <SignsSheet kind={kind} date={date} onPick={take} onClose={() => setWorkingOut(false)} />}
    </Card>
  );
}

/** A star birthday and a remembrance tithi, for a form with `tamilDateValues` and `tamilDateRules`. */
export function TamilDatesInput({
  bornOn,
  birthValues,
}: {
  bornOn?: string;
  birthValues: YearlyInputProps['valuesFrom'];
}) {
  const { t, say } = useWords();
  const { values } = useFormikContext<TamilDateValues>();
  const rasis = rasisOfStar(+values.birthStar);
  return (
    <>
      <YearlyInput kind="star" date={bornOn} valuesFrom={birthValues}>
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
      <YearlyInput kind="remembrance" date={values.diedOn} valuesFrom={(diedOn) => ({ diedOn })}>
        <NumberedInput name="remembranceTithi" label={t('almanac.tithi')} count={30} nameOf={tithiWords} />
        <DayInput name="diedOn" label={t('almanac.of_diedOn')} optional />
      </YearlyInput>
    </>
  );
}
