import { useState } from 'react';

import { AppText, Button, Card, Column } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { rasiName, starName } from '@/locales/almanacNames';
import { untilWords } from '@/locales/almanacWords';
import { chandrashtamam, starsOfRasi, type AlmanacDay } from '@/rules/almanac';
import { usePeopleOfRasisQuery } from '@/store/almanac';

const NAMES_AT_FIRST = 8;

function Names({ names }: { names: string[] }) {
  const { t } = useWords();
  const [all, setAll] = useState(false);
  const shown = all ? names : names.slice(0, NAMES_AT_FIRST);
  if (names.length === 0) return null;
  return (
    <>
      <AppText strong color="warn">
        {shown.join(', ')}
      </AppText>
      {shown.length < names.length && <Button kind="text" label={t('common.showMore')} onPress={() => setAll(true)} />}
    </>
  );
}

/** The day's one or two rasis, with their stars and the people in the book who were born under them. */
export function ChandrashtamamCard({ day }: { day: AlmanacDay }) {
  const { t, say } = useWords();
  const stretches = chandrashtamam(day);
  const { data: people = [] } = usePeopleOfRasisQuery(stretches.map(({ value }) => value));
  return (
    <Card testID="chandrashtamam">
      <AppText size="label" color="soft">
        {t('almanac.chandrashtamam')}
      </AppText>
      {stretches.map(({ value: rasi, endsAt }, index) => (
        <Column key={rasi} gap="none">
          <AppText strong>{index === 0 ? say(rasiName(rasi)) : t('almanac.then', { name: rasiName(rasi) })}</AppText>
          <AppText size="label">{say(starsOfRasi(rasi).map(starName))}</AppText>
          {endsAt && (
            <AppText size="label" color="soft">
              {say(untilWords(endsAt, day.date))}
            </AppText>
          )}
          <Names names={people.filter((person) => person.rasi === rasi).map(({ fullName }) => fullName)} />
        </Column>
      ))}
    </Card>
  );
}
