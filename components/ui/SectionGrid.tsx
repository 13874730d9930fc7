import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import type { ChoiceProps } from './Chip';
import { Row } from './Layout';
import { Tap } from './Tap';

/** The sections of a screen, in its header, all in sight. */
export function SectionGrid<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" wrap style={styles.grid}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="tab"
            aria-selected={chosen}
            style={[styles.section, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <AppText size="label" strong centered color={chosen ? 'band' : 'onBand'}>
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { gap: 6 },
  section: {
    flexGrow: 1,
    minWidth: '25%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.bandWell,
  },
  chosen: { backgroundColor: colors.onBand },
}));
