import { StyleSheet, View } from 'react-native';

import { AppText, Button, LineRow, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import type { TwinQuestion } from '@/services/merge/twins/questions';
import { useAnswerTwinsMutation } from '@/store/sync';

/** The inside of a card: two alike records, and the two answers. */
export function TwinCard({ id, kind, records }: TwinQuestion) {
  const { t, say } = useWords();
  const act = useAct();
  const [answerTwins] = useAnswerTwinsMutation();
  return (
    <View role="group" aria-label={say(kind)}>
      <AppText size="label" strong color="warn" style={styles.kind}>
        {say(kind)}
      </AppText>
      {records.map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
      <Row wrap style={styles.answers}>
        {(['one', 'two'] as const).map((answer) => (
          <Button
            key={answer}
            style={styles.answer}
            kind={answer === 'one' ? 'mint' : 'outline'}
            label={t(`sync.${answer}Entry`)}
            onPress={() => act(answerTwins({ id, answer }), { key: `sync.${answer}Kept` })}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { marginHorizontal: SPACE.md, marginTop: SPACE.md },
  answers: { margin: SPACE.md },
  answer: { flexGrow: 1 },
});
