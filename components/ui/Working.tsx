import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { Fact, WorkingLine } from '@/types/working';

import { Amount } from './Amount';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Tap } from './Tap';

interface WorkingRowProps {
  line: WorkingLine;
  onPress?(): void;
  /** More under the notes. */
  children?: ReactNode;
}

/** One line of a sum. A long sum is a `ListPage` of these. */
export function WorkingRow({ line, onPress, children }: WorkingRowProps) {
  const styles = useStyles();
  const { say } = useWords();
  const go = useGo();
  const { title, notes = [], money, sign, sum, link } = line;
  const open = onPress ?? (link && (() => go.to(link)));
  const total = sum === 'total';
  const color = total ? 'onTint' : 'ink';
  const content = (
    <>
      <View style={styles.pair}>
        <AppText strong size={total ? 'heading' : 'body'} color={color} style={styles.first}>
          {say(title)}
        </AppText>
        <Amount {...money} sign={sign} size={total ? 'medium' : 'small'} color={color} />
      </View>
      <Row>
        <Column fill gap="none">
          {notes.map((note, index) => (
            <AppText key={index} size="label" color="soft">
              {say(note)}
            </AppText>
          ))}
          {children}
        </Column>
        {open && <Icon name="chevron-forward" size={20} color="soft" />}
      </Row>
    </>
  );
  const look = [styles.row, sum && styles[sum]];
  return open ? (
    <Tap style={look} onPress={open}>
      {content}
    </Tap>
  ) : (
    <View style={look} testID={sum}>
      {content}
    </View>
  );
}

/** A short sum, line by line. */
export function Working({ lines }: { lines: readonly WorkingLine[] }) {
  return (
    <Card rows testID="working">
      {lines.map((line) => (
        <WorkingRow key={line.id} line={line} />
      ))}
    </Card>
  );
}

/** The terms that a sum rests on. */
export function Facts({ facts }: { facts: readonly (Fact | null)[] }) {
  const styles = useStyles();
  const { t, say } = useWords();
  return (
    <Column gap="xs">
      {facts.map(
        (fact) =>
          fact && (
            <View key={fact.label} style={styles.pair}>
              <AppText size="label" color="soft" style={styles.first}>
                {t(fact.label)}
              </AppText>
              <AppText size="label" strong>
                {say(fact.value)}
              </AppText>
            </View>
          ),
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  first: { flexGrow: 1 },
  subtotal: { backgroundColor: colors.sunken },
  total: { backgroundColor: colors.tint },
}));
