import { skipToken } from '@reduxjs/toolkit/query/react';
import { View } from 'react-native';

import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useReport, type Outcome } from '@/context/OutcomeContext';
import { themedStyles } from '@/context/ThemeContext';
import { useAct } from '@/hooks/useAct';
import { useLargeText } from '@/hooks/useLargeText';
import { useLimitWord } from '@/hooks/useLimitWord';
import { useWords } from '@/hooks/useWords';
import { shortened } from '@/rules/text';
import { useUndoMutation, useWrittenLineQuery } from '@/store/records';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';

/** What the last action came to, with Undo. */
export function UndoStrip({ message, subject, undo, failed }: Outcome) {
  const styles = useStyles();
  const { t, say } = useWords();
  const report = useReport();
  const large = useLargeText();
  const act = useAct();
  const [reverse] = useUndoMutation();
  const { currentData: line } = useWrittenLineQuery((subject === undefined && undo?.record) || skipToken);
  const named = say(subject ?? [shortened(say(line?.title)), line?.money]);
  const overLimit = useLimitWord(undo?.record);

  if (failed)
    return <Notice tone="danger" text={say(message)} action={{ label: t('common.ok'), onPress: () => report(null) }} />;

  async function onUndo() {
    if (undo && (await act(reverse(undo)))) report({ message: { key: 'common.undone' }, subject: named });
  }

  return (
    <Row role="status" aria-live="polite" collapsable={false} spread gap="none" style={styles.strip}>
      <View style={[styles.message, large ? styles.wholeLine : styles.beside]}>
        <AppText size="label" strong>
          {say(message)}
        </AppText>
        {named ? <AppText size="label">{named}</AppText> : null}
        {overLimit ? (
          <AppText size="label" strong color="danger">
            {overLimit}
          </AppText>
        ) : null}
      </View>
      {undo && undo.upTo > undo.after && (
        <Button
          kind="outline"
          style={[styles.undo, large ? styles.wholeLine : styles.narrow]}
          label={t('common.undo')}
          onPress={onUndo}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.tint },
  message: { justifyContent: 'center', paddingVertical: SPACE.sm },
  beside: { flex: 1, minHeight: TOUCH, paddingRight: SPACE.xs },
  wholeLine: { width: '100%' },
  undo: { minHeight: TOUCH, marginVertical: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: 0 },
  narrow: { minWidth: 72, maxWidth: 130 },
}));
