import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap, type TapProps } from './Tap';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChipProps extends TapProps {
  label: string;
  icon?: IconName;
  /** Leave out for a chip that is a plain button. */
  chosen?: boolean;
}

export function Chip({ label, icon, chosen, style, ...tap }: ChipProps) {
  const styles = useStyles();
  const mark = chosen ? 'checkmark-circle' : icon;
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...tap}
    >
      {mark && <Icon name={mark} size={18} color={chosen ? 'onAction' : 'action'} />}
      <AppText size="label" strong centered color={chosen ? 'onAction' : 'ink'}>
        {label}
      </AppText>
    </Tap>
  );
}

export function OptionChips<Value>({ options, value, onChange, style }: ChoiceProps<Value> & Pick<TapProps, 'style'>) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
      style={style}
    />
  ));
}

/** One choice among chips that wrap. */
export function Chips<Value>(choice: ChoiceProps<Value>) {
  return (
    <Row wrap>
      <OptionChips {...choice} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
}));
