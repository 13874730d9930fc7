import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Tap } from './Tap';

interface PickFieldProps {
  label: string;
  /** What is picked, in words. */
  text?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a field, and opens a picker. */
export function PickField({ label, text, icon, invalid, onPress, onClear }: PickFieldProps) {
  const field = useFieldStyles();
  const { t } = useWords();
  // Large text needs the whole width for one long Tamil word.
  const large = useLargeText();
  const words = text || t('common.choose');
  return (
    <Row>
      <Tap
        aria-label={`${label}: ${words}`}
        style={[field.box, invalid && field.invalid, styles.pick]}
        onPress={onPress}
      >
        {icon && !large && <Icon name={icon} color="soft" />}
        <AppText fill size={large ? 'label' : 'body'} color={text ? 'ink' : 'soft'}>
          {words}
        </AppText>
        {!large && <Icon name="chevron-down" size={20} color="soft" />}
      </Tap>
      {text && onClear ? (
        <RoundButton icon="close" tone="plain" label={t('common.clearField', { label })} onPress={onClear} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ pick: { flex: 1, paddingVertical: SPACE.xs } });
