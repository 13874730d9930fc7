import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useAnswerDueMutation } from '@/store/home';
import type { Answer } from '@/types/feeds';

/** A `narrow` one puts its last word on a second line, to fit beside its due. */
export function AnswerButton({ answer, narrow }: { answer: Answer; narrow?: boolean }) {
  const go = useGo();
  const act = useAct();
  const [record] = useAnswerDueMutation();
  const label = useWords().say(answer.label);
  return (
    <Button
      small
      kind="mint"
      style={narrow && styles.narrow}
      label={narrow ? label.replace(/ (?=[^ ]*$)/, '\n') : label}
      onPress={() => (answer.due ? act(record(answer.due), { key: 'common.saved' }) : go.to(answer.form))}
    />
  );
}

export function AnswerButtons({ answer }: { answer: Answer }) {
  const { t } = useWords();
  const go = useGo();
  const other = answer.due && answer.form;
  return (
    <Row wrap style={styles.buttons}>
      {other && <Button small kind="text" label={t('common.otherAmount')} onPress={() => go.to(other)} />}
      <AnswerButton answer={answer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { minWidth: 98, paddingHorizontal: SPACE.sm },
  buttons: { justifyContent: 'flex-end', paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
