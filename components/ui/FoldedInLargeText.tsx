import { useState, type ReactNode } from 'react';

import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';

/** What would fill the screen in large text starts there as one row, which a tap opens. */
export function FoldedInLargeText({ label, children }: { label: string; children: ReactNode }) {
  const [open, setOpen] = useState(false);
  if (!useLargeText() || open) return children;
  return (
    <Card testID="folded" onPress={() => setOpen(true)}>
      <Row>
        <AppText size="label" strong fill>
          {label}
        </AppText>
        <Icon name="chevron-down" color="soft" />
      </Row>
    </Card>
  );
}
