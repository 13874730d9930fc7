import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText, Card, Grid, IconDisc, Row } from '@/components/ui';
import { SPECIES_ICONS } from '@/constants/farm';
import { useDevice } from '@/context/DeviceContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { timeOf } from '@/rules/dates';
import { add } from '@/rules/decimal';
import { litresPhrase, sessionAt } from '@/rules/milk';
import { MILK_SESSIONS, type MilkSession } from '@/schema';
import type { MilkSheet } from '@/services/farm/milk';
import type { Day } from '@/types/calendar';

import { MilkCell, type CellControl } from './MilkCell';

/** One date's cells. With `ready`, the first empty cell of the present session takes the keyboard. */
export function MilkCards({ date, animals, ready }: Pick<MilkSheet, 'date' | 'animals'> & { ready: boolean }) {
  const { clock } = useDevice();
  const inputs = useRef<Record<string, TextInput | null>>({});
  const [first] = useState(() => {
    const session = sessionAt(timeOf(clock.now()));
    return ready && `${animals.find((animal) => animal.inMilk && animal.litres[session] === null)?.id}${session}`;
  });

  return animals.map((animal, index) => (
    <MilkCard
      key={animal.id}
      date={date}
      animal={animal}
      controlOf={(session) => ({
        ref: (input) => void (inputs.current[animal.id + session] = input),
        autoFocus: first === animal.id + session,
        // Or the keyboard would drop and rise again between animals.
        submitBehavior: animals[index + 1] ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: () => inputs.current[`${animals[index + 1]?.id}${session}`]?.focus(),
      })}
    />
  ));
}

interface MilkCardProps {
  date: Day;
  animal: MilkSheet['animals'][number];
  controlOf(session: MilkSession): CellControl;
}

function MilkCard({ date, animal: { id, tag, species, litres, before }, controlOf }: MilkCardProps) {
  const { t, say } = useWords();
  const gave = date === useToday() ? 'farm.yesterdayGave' : 'farm.dayBeforeGave';
  return (
    <Card>
      <Row spread>
        <Row style={styles.name}>
          <IconDisc icon={SPECIES_ICONS[species]} size={32} />
          <AppText strong>
            {tag}{' '}
            <AppText size="label" color="soft">
              {t(`farm.${species}`)}
            </AppText>
          </AppText>
        </Row>
        <AppText strong>{say(litresPhrase(add(litres.am ?? '0', litres.pm ?? '0')))}</AppText>
      </Row>
      <Grid>
        {MILK_SESSIONS.map((session) => (
          <MilkCell
            key={session}
            slot={{ livestockId: id, date, session }}
            name={`${tag}, ${t(`farm.${session}`)}`}
            stored={litres[session]}
            yesterday={before[session]}
            hint={before[session] ? t(gave, { litres: before[session] }) : undefined}
            control={controlOf(session)}
          />
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
