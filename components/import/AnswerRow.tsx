import { EntryRow, Icon } from '@/components/ui';
import type { Answers } from '@/services/import/types';

export interface AnswerProps {
  answers: Answers;
  onAnswer(answers: Answers): void;
}

interface AnswerRowProps {
  title: string;
  detail?: string;
  chosen: boolean;
  onPress(): void;
}

export function AnswerRow({ chosen, ...row }: AnswerRowProps) {
  const mark = <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color={chosen ? 'action' : 'soft'} />;
  return <EntryRow {...row} role="radio" aria-checked={chosen} end={mark} />;
}
