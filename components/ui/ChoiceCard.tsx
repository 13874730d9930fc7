import { themedStyles } from '@/context/ThemeContext';

import { Card } from './Card';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { Icon } from './Icon';

export function ChoiceCard({ chosen, ...row }: EntryRowProps & { chosen: boolean }) {
  const styles = useStyles();
  const mark = (
    <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={chosen ? 'action' : 'edge'} />
  );
  return (
    <Card rows style={chosen ? styles.chosen : styles.idle}>
      <EntryRow {...row} role="radio" aria-checked={chosen} tone={chosen ? 'band' : 'plain'} end={mark} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  idle: { borderColor: colors.edge },
  chosen: { borderColor: colors.action, backgroundColor: colors.tint, boxShadow: `0 0 0 1px ${colors.action}` },
}));
