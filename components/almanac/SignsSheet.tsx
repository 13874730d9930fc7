import { z } from 'zod';

import { ChoiceInput, DayInput, FormProvider, useForm } from '@/components/form';
import { AppText, Card, EntryRow, Notice, Sheet } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { usePlace } from '@/hooks/usePlace';
import { useWords } from '@/hooks/useWords';
import { ELEMENT_NAMES, tamilMonthName } from '@/locales/almanacNames';
import { tithiWords } from '@/locales/almanacWords';
import { CHENNAI, signsOn, type ElementName, type Signs, type Yearly } from '@/rules/almanac';
import { faultsByField, typed } from '@/rules/typed';
import type { Day } from '@/types/calendar';

const ASKED: Record<Yearly['kind'], ElementName[]> = { star: ['nakshatra', 'moonRasi'], remembrance: ['tithi'] };
const WORDS = { ...ELEMENT_NAMES, tithi: tithiWords };
const INDIAN_ZONES = ['Asia/Kolkata', 'Asia/Calcutta'];

interface SignsSheetProps {
  kind: Yearly['kind'];
  /** The date to start with, if it is a whole one. */
  date?: string;
  onPick(signs: Signs, date: Day): void;
  onClose(): void;
}

/** Works out the Tamil month and the star or tithi of a birth or a death. */
export function SignsSheet(props: SignsSheetProps) {
  return (
    <Sheet title={useWords().t(`almanac.${props.kind}`)} onClose={props.onClose}>
      <Body {...props} />
    </Sheet>
  );
}

function Body({ kind, date: offered, onPick, onClose }: SignsSheetProps) {
  const { t, say } = useWords();
  const { tamilDateSystem } = useSettings();
  const here = usePlace() ?? CHENNAI;
  const abroad = !INDIAN_ZONES.includes(here.tz);
  const rule = z.object({ date: typed.day(useToday()), time: z.string(), inIndia: z.boolean() });
  const date = rule.shape.date.safeParse(offered).data ?? '';
  // It is never submitted: the answers follow the fields as they are filled.
  const form = useForm({ initial: { date, time: '', inIndia: abroad }, rules: () => rule, onSubmit: async () => {} });
  const { data, error } = rule.safeParse(form.formik.values);
  const answers =
    data && signsOn(data.date, data.time || null, ASKED[kind], data.inIndia ? CHENNAI : here, tamilDateSystem);
  const limit = (side: 'from' | 'until', time?: string) => time && t(`almanac.${side}`, { time: { time } });

  return (
    <FormProvider form={form}>
      <DayInput name="date" label={t(kind === 'star' ? 'almanac.bornOn' : 'almanac.of_diedOn')} />
      {error && form.formik.values.date ? <Notice tone="danger" text={say(faultsByField(error).date)} /> : null}
      <DayInput name="time" mode="time" label={t('common.time')} optional />
      {abroad && (
        <ChoiceInput
          name="inIndia"
          segments
          options={[
            { value: true, label: t('almanac.inIndia') },
            { value: false, label: t('almanac.here') },
          ]}
        />
      )}
      {answers && (
        <>
          <AppText color="soft">{t(answers.length > 1 ? 'almanac.whichSign' : 'almanac.oneSign')}</AppText>
          <Card rows>
            {answers.map((signs, index) => (
              <EntryRow
                key={index}
                title={say(ASKED[kind].map((name, n) => WORDS[name](signs.numbers[n]!)))}
                detail={say([
                  tamilMonthName(signs.month),
                  limit('from', answers[index - 1]?.until),
                  limit('until', signs.until),
                ])}
                onPress={() => {
                  onClose();
                  onPick(signs, data.date);
                }}
              />
            ))}
          </Card>
        </>
      )}
    </FormProvider>
  );
}
