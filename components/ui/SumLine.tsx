import type { Money } from '@/types/money';

import { Amount } from './Amount';
import { AppText } from './AppText';
import { Row } from './Layout';

/** One line of a sum. The `total` stands out, and alone takes its sign's colour. */
export function SumLine({ label, total, ...money }: Money & { label: string; sign?: '+' | '-'; total?: boolean }) {
  return (
    <Row spread>
      <AppText strong={total} color={total ? 'ink' : 'soft'}>
        {label}
      </AppText>
      <Amount {...money} size={total ? 'medium' : 'small'} color={total ? undefined : 'ink'} />
    </Row>
  );
}
