import { AppText, Icon, Row } from '@/components/ui';

/** A reason for or against a day. */
export function Reason({ text, good }: { text: string; good?: boolean }) {
  return (
    <Row>
      <Icon name={good ? 'checkmark-circle' : 'close-circle'} size={18} color={good ? 'action' : 'danger'} />
      <AppText size="label" fill>
        {text}
      </AppText>
    </Row>
  );
}
