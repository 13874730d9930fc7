import { StyleSheet } from 'react-native';

import { AppText, Button, Row, Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useAnswerDueMutation } from '@/store/records';
import type { Answer } from '@/types/feeds';

export function AnswerButtons({ answer }: { answer: Answer }) {
  const { t, say } = useWords();
  const go = useGo();
  const act = useAct();
  const [record] = useAnswerDueMutation();
  const other = answer.due && answer.form;
  return (
    <Row wrap style={styles.buttons}>
      {other && (
        <Tap onPress={() => go.to(other)}>
          <AppText size="label" strong color="action">
            {t('common.otherAmount')}
          </AppText>
        </Tap>
      )}
      <Button
        kind="mint"
        style={styles.answer}
        label={say(answer.label)}
        onPress={() => (answer.due ? act(record(answer.due), { key: 'common.saved' }) : go.to(answer.form))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.md },
  buttons: { justifyContent: 'flex-end', columnGap: SPACE.md, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
