import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export interface LabelProps {
  label?: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  optional,
  hint,
  error,
  children,
  ref,
}: LabelProps & { children: ReactNode; ref?: Ref<View> }) {
  const { t } = useWords();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label ? (
        <AppText size="label" color="soft" strong>
          {label}
          {optional && <AppText size="label" color="soft">{` ${t('common.optional')}`}</AppText>}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" aria-live="assertive" accessible gap="xs">
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText size="label" color="danger" fill>
            {error}
          </AppText>
        </Row>
      ) : hint ? (
        <AppText size="label" color="soft">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.xs } });
