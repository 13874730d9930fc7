import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, IconDisc, Row } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { useGo } from '@/hooks/useGo';
import type { Link } from '@/types/routes';

/** The largest size at which a figure fits half of the narrowest phone. */
const sizeFor = ({ length }: string) => (length > 10 ? 'small' : length > 7 ? 'medium' : 'large');

interface LeadCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  figures: string[];
  unit?: string;
  detail: string;
  action: string;
  link: Link;
}

/** One of the two daily jobs at the top of the Farm. */
export function LeadCard({ icon, tone, title, figures, unit, detail, action, link }: LeadCardProps) {
  const go = useGo();
  return (
    <Card lead style={styles.grow}>
      <Row gap="xs">
        <IconDisc icon={icon} tone={tone} size={28} />
        <AppText size="label" strong fill>
          {title}
        </AppText>
      </Row>
      <Column gap="none" style={styles.grow}>
        {figures.map((figure) => (
          <AppText key={figure} size={sizeFor(figure)}>
            {figure}
            {unit ? <AppText size="label" color="soft">{` ${unit}`}</AppText> : null}
          </AppText>
        ))}
        <AppText size="label" color="soft">
          {detail}
        </AppText>
      </Column>
      <Button kind="mint" label={action} style={styles.button} onPress={() => go.to(link)} />
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, button: { paddingHorizontal: SPACE.xs } });
