import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { MoonDisc } from './MoonDisc';

interface MoonRowProps {
  phase: number;
  title: string;
  detail: string;
  /** It is part of something that opens the Panchangam. */
  opens?: boolean;
  children?: ReactNode;
}

export function MoonRow({ phase, title, detail, opens, children }: MoonRowProps) {
  const large = useLargeText();
  const moon = <MoonDisc phase={phase} size={opens ? 44 : 56} />;
  return (
    <Row gap="md" style={styles.row}>
      {!large && moon}
      <Column fill gap="none">
        {large && moon}
        <AppText strong>{title}</AppText>
        <AppText size="label" color="soft">
          {detail}
        </AppText>
        {children}
      </Column>
      {opens && !large && <Icon name="chevron-forward" size={20} color="soft" />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md, paddingVertical: 10 } });
