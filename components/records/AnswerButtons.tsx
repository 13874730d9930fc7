import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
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
      {other && <Button small kind="text" label={t('common.otherAmount')} onPress={() => go.to(other)} />}
      <Button
        small
        kind="mint"
        label={say(answer.label)}
        onPress={() => (answer.due ? act(record(answer.due), { key: 'common.saved' }) : go.to(answer.form))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end', paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
