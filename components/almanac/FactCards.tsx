import { Fragment } from 'react';

import { AppText, Card, Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { ELEMENT_NAMES } from '@/locales/almanacNames';
import { untilWords } from '@/locales/almanacWords';
import { dayYogams, nokku, soolam, stretchesOf, type AlmanacDay, type Stretch } from '@/rules/almanac';
import type { Day } from '@/types/calendar';
import type { Phrase } from '@/types/phrase';

import { ChandrashtamamCard } from './ChandrashtamamCard';
import { Halves } from './Halves';

const ELEMENTS = ['tithi', 'nakshatra', 'yogam', 'karanam'] as const;

interface FactProps<Value> {
  name: (typeof ELEMENTS)[number] | 'dayYogam' | 'soolam' | 'nokku';
  date: Day;
  stretches: Stretch<Value>[];
  words(value: Value): Phrase;
  remark?: string;
}

function Fact<Value>({ name, date, stretches, words, remark }: FactProps<Value>) {
  const { t, say } = useWords();
  const soft = (text: string) => (
    <AppText size="label" color="soft">
      {text}
    </AppText>
  );
  return (
    <Column testID={name} gap="none">
      {soft(t(`almanac.${name}`))}
      {stretches.map(({ value, endsAt }, index) => (
        <Fragment key={index}>
          {index === 0 ? (
            <AppText strong>{say(words(value))}</AppText>
          ) : (
            <AppText size="label" strong={!!endsAt}>
              {t('almanac.then', { name: words(value) })}
            </AppText>
          )}
          {endsAt && soft(say(untilWords(endsAt, date)))}
        </Fragment>
      ))}
      {remark ? soft(remark) : null}
    </Column>
  );
}

/** The four elements with their ends and what follows, then what the sheet reads from its tables. */
export function FactCards({ day }: { day: AlmanacDay }) {
  const { t } = useWords();
  const { date } = day;
  return (
    <>
      <Card rows>
        <Halves>
          {ELEMENTS.map((name) => (
            <Fact key={name} name={name} date={date} stretches={stretchesOf(day, name)} words={ELEMENT_NAMES[name]} />
          ))}
        </Halves>
      </Card>
      <ChandrashtamamCard day={day} />
      <Card rows>
        <Halves>
          <Fact
            name="dayYogam"
            date={date}
            stretches={dayYogams(day)}
            words={(kind) => t(`almanac.dayYogam_${kind}`)}
          />
          <Fact
            name="soolam"
            date={date}
            stretches={[{ value: soolam(day) }]}
            words={(way) => t(`almanac.soolam_${way}`)}
            remark={t(`almanac.parikaram_${soolam(day)}`)}
          />
          <Fact
            name="nokku"
            date={date}
            stretches={[{ value: nokku(day) }]}
            words={(way) => t(`almanac.nokku_${way}`)}
          />
        </Halves>
      </Card>
    </>
  );
}
