import type { ReactNode } from 'react';

import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  /** The record and the amount that the question is about. */
  subject?: string;
  details?: ReactNode;
  message?: string;
  /** The verb on the button that says yes. */
  confirm: string;
  cancel?: string;
  danger?: boolean;
  /** Swaps the buttons, so that a double tap cannot say yes to two questions in a row. */
  cancelFirst?: boolean;
}

export function ConfirmSheet({
  title,
  subject,
  details,
  message,
  confirm,
  cancel,
  danger,
  cancelFirst,
  onAnswer,
}: Question & { onAnswer(yes: boolean): void }) {
  const { t } = useWords();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      {subject ? <AppText strong>{subject}</AppText> : null}
      {details}
      {message ? <AppText color="soft">{message}</AppText> : null}
      <Column gap="md" style={cancelFirst && { flexDirection: 'column-reverse' }}>
        <Button kind={danger ? 'danger' : 'solid'} label={confirm} onPress={() => onAnswer(true)} />
        <Button kind="outline" label={cancel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
      </Column>
    </Sheet>
  );
}
