import { NumberInput, PickInput } from '@/components/form';
import { Column, Grid, SectionTitle } from '@/components/ui';
import { FIRST_DAY } from '@/constants/limits';
import { useWords } from '@/hooks/useWords';
import { MONTHS } from '@/locales/calendarWords';
import { isRealBirthday, yearOf } from '@/rules/birthdays';
import { tidyLine } from '@/rules/text';
import { because, typed } from '@/rules/typed';
import type { Day } from '@/types/calendar';

const two = (value: number) => String(value).padStart(2, '0');

/** In the form, `birthday` holds the day of the month alone. */
export const birthdayValues = (person?: { birthday: string | null; birthYear: number | null }) => ({
  birthday: person?.birthday ? String(Number(person.birthday.slice(3))) : '',
  birthMonth: person?.birthday?.slice(0, 2) ?? '',
  birthYear: String(person?.birthYear ?? ''),
});

/** A date of birth as the form's values, unless something else has been entered there. */
export function birthdayValuesFrom(date: Day, entered: ReturnType<typeof birthdayValues>) {
  const values = birthdayValues({ birthday: date.slice(5), birthYear: yearOf(date) });
  const fields = Object.keys(values) as (keyof typeof values)[];
  return fields.every((field) => !entered[field] || +entered[field] === +values[field]) ? values : undefined;
}

/** Day and month go together, and the year may be given with them, alone, or not at all. */
export function birthdayRules({ birthday, birthMonth, birthYear }: ReturnType<typeof birthdayValues>, today: Day) {
  const yearRule = typed.optional(typed.whole(yearOf(FIRST_DAY), yearOf(today)));
  const year = yearRule.safeParse(birthYear).data ?? null;
  const monthDay = typed
    .whole(1, 31)
    .transform((day) => `${birthMonth || '01'}-${two(day)}`)
    .refine((value) => isRealBirthday(value, year), because('people.noSuchDay'))
    .refine((value) => !year || `${year}-${value}` <= today, because('errors.future'));
  return {
    birthday: birthMonth ? monthDay : typed.optional(monthDay),
    birthMonth: tidyLine(birthday) ? typed.picked() : typed.line(),
    birthYear: yearRule,
  };
}

export function BirthdayInput() {
  const { t, lang } = useWords();
  const months = MONTHS[lang].map((label, index) => ({ label, value: two(index + 1) }));
  return (
    <Column>
      <SectionTitle title={t('people.birthday')} aside={t('people.yearOptional')} />
      <PickInput name="birthMonth" icon="calendar-outline" label={t('people.birthMonth')} options={months} optional />
      <Grid>
        <NumberInput name="birthday" inputMode="numeric" label={t('people.birthDay')} />
        <NumberInput name="birthYear" inputMode="numeric" label={t('people.birthYear')} />
      </Grid>
    </Column>
  );
}
