import { useState } from 'react';

import { PersonField } from '@/components/people/PersonField';
import { Button, Column, Labelled, Notice } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { birthSignWords } from '@/locales/goodDayWords';
import { birthFrom, birthSignOf, bornOn, possibleRasis, type Signs } from '@/rules/almanac';
import type { PersonDetails } from '@/services/people/people';
import { useSavePersonMutation } from '@/store/people';
import type { Day } from '@/types/calendar';

import { SignsSheet } from './SignsSheet';

function MissingStar({ person }: { person: PersonDetails }) {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const [save] = useSavePersonMutation();
  const [workingOut, setWorkingOut] = useState(false);
  const { id, fullName } = person;

  function take({ month, numbers: [birthStar, birthRasi] }: Signs, date: Day) {
    const saving = save({ id, birthTamilMonth: month, birthStar, birthRasi, ...birthFrom(date, person) });
    void act(saving, [t('common.saved'), fullName]);
  }

  return (
    <>
      <Notice
        tone="warn"
        text={t('goodDays.noStar', { name: fullName })}
        action={{ label: t('goodDays.knowStar'), onPress: () => go.to({ screen: 'PersonForm', params: { id } }) }}
      />
      <Button kind="mint" label={t('almanac.workOut_star')} onPress={() => setWorkingOut(true)} />
      {workingOut && (
        <SignsSheet kind="star" date={bornOn(person)} onPick={take} onClose={() => setWorkingOut(false)} />
      )}
    </>
  );
}

interface StarPersonFieldProps {
  label: string;
  person?: PersonDetails;
  onChange(personId: string): void;
}

/** Picks a person, and shows their star or offers to work it out. */
export function StarPersonField({ label, person, onChange }: StarPersonFieldProps) {
  const { t, say } = useWords();
  const sign = person && birthSignOf(person);
  const hint = sign && [birthSignWords(sign), possibleRasis(sign).length > 1 ? t('goodDays.eitherRasi') : null];
  return (
    <Column>
      <Labelled label={label} hint={say(hint)}>
        <PersonField optional label={label} value={person?.id ?? ''} onChange={onChange} />
      </Labelled>
      {person && !sign && <MissingStar person={person} />}
    </Column>
  );
}
