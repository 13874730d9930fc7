import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';

interface LinkTilesProps {
  links: { icon: IconName; label: string; onPress(): void }[];
  /** They sit in the header. Elsewhere a label's second word goes under its first, so that four fit a row. */
  onBand?: boolean;
}

/** A low row of buttons, each an icon over its label. */
export function LinkTiles({ links, onBand }: LinkTilesProps) {
  const styles = useStyles();
  const color = onBand ? 'onBand' : 'onTint';
  return (
    <Row wrap gap="xs">
      {links.map(({ icon, label, onPress }) => (
        <Tap key={label} aria-label={label} style={[styles.tile, onBand && styles.onBand]} onPress={onPress}>
          <Icon name={icon} size={18} color={color} />
          <AppText size="caption" strong centered color={color}>
            {onBand ? label : label.replace(' ', '\n')}
          </AppText>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  onBand: { paddingHorizontal: SPACE.sm, backgroundColor: colors.bandWell },
}));
