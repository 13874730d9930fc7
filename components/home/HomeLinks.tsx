import { AppText, Icon, Row, Tap } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';

const LINKS = [
  { screen: 'MoiEvents', icon: 'gift', label: 'common.moi' },
  { screen: 'Calendar', icon: 'calendar', label: 'common.calendar' },
  { screen: 'Planner', icon: 'document-text', label: 'common.planner' },
] as const;

/** In Home's header, the ways into the areas that have no tab. Without a farm, Moi has one. */
export function HomeLinks() {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const { farming } = useSettings();
  return (
    <Row wrap style={styles.row}>
      {LINKS.filter(({ screen }) => farming || screen !== 'MoiEvents').map(({ screen, icon, label }) => (
        <Tap key={screen} style={styles.link} onPress={() => go.to({ screen })}>
          <Icon name={icon} size={18} color="onBand" />
          <AppText size="caption" strong centered color="onBand">
            {t(label)}
          </AppText>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 6 },
  link: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.bandWell,
  },
}));
