import { StyleSheet } from 'react-native';

import { AgendaRow } from '@/components/records/AgendaRow';
import { AppText, RoundButton, Row, Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useHandoff } from '@/hooks/useHandoff';
import { useWords } from '@/hooks/useWords';
import type { Words } from '@/locales/words';
import type { DueParty } from '@/services/worth/dues';
import type { Day } from '@/types/calendar';
import type { AgendaItem } from '@/types/feeds';

const reminderMessage = ({ t }: Words, { person, dues }: DueParty, today: Day) =>
  [
    t('loans.greeting', { name: person?.name ?? '' }),
    ...dues.flatMap(({ money, date }) =>
      money ? t(date < today ? 'loans.remindLate' : 'loans.remindComing', { amount: money, day: { day: date } }) : [],
    ),
    t('loans.remindThanks'),
  ].join('\n');

function withoutName(due: AgendaItem): AgendaItem {
  const [title, ...detail] = [due.detail].flat().filter(Boolean);
  return title ? { ...due, title, detail } : due;
}

/** One person's dues, under their name and the ways to reach them. A due that names nobody stands alone. */
export function PartyDues({ party }: { party: DueParty }) {
  const words = useWords();
  const today = useToday();
  const go = useGo();
  const { call, shareText } = useHandoff();
  const { person, dues, side } = party;
  return (
    <>
      {person && (
        <Row style={styles.head}>
          <Tap style={styles.name} onPress={() => go.to({ screen: 'Person', params: { id: person.id } })}>
            <AppText size="heading">{person.fullName}</AppText>
            {person.village ? (
              <AppText size="label" color="soft">
                {person.village}
              </AppText>
            ) : null}
          </Tap>
          {person.phone ? (
            <RoundButton
              icon="call"
              tone="good"
              label={words.say([words.t('people.call'), person.fullName])}
              onPress={() => call(person.phone)}
            />
          ) : null}
          {side === 'receivable' && (
            <RoundButton
              icon="chatbubble-ellipses"
              tone="good"
              label={words.say([words.t('loans.remind'), person.fullName])}
              onPress={() => shareText(reminderMessage(words, party, today))}
            />
          )}
        </Row>
      )}
      {dues.map((due) => (
        <AgendaRow key={due.id + due.date} item={due.title === person?.fullName ? withoutName(due) : due} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
