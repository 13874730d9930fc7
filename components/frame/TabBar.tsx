import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Tap } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { RADIUS, SHADOW } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import type { TabRoutes } from '@/types/routes';

import { QuickAdd } from './QuickAdd';

const PLUS = 60;
const TABS: [keyof TabRoutes, TextKey, idle: IconName, active: IconName][] = [
  ['Home', 'common.home', 'home-outline', 'home'],
  ['Money', 'common.money', 'wallet-outline', 'wallet'],
  ['Farm', 'common.farm', 'leaf-outline', 'leaf'],
  ['Moi', 'common.moi', 'gift-outline', 'gift'],
  ['People', 'common.people', 'people-outline', 'people'],
];

/** Four tabs around the raised + that opens quick add. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useWords();
  const leftOut = useSettings().farming ? 'Moi' : 'Farm';
  const [adding, setAdding] = useState(false);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.filter(([name]) => name !== leftOut).map(([name, label, idleIcon, activeIcon], index) => {
          const active = state.routes[state.index]?.name === name;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              style={[styles.tab, index === 2 && styles.afterPlus]}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
            >
              <View collapsable={false} style={[styles.pill, active && styles.active]}>
                <Icon name={active ? activeIcon : idleIcon} color={active ? 'onTint' : 'soft'} />
              </View>
              <AppText size="micro" strong={active} color={active ? 'onTint' : 'soft'}>
                {t(label)}
              </AppText>
            </Tap>
          );
        })}
      </View>
      <Tap aria-label={t('home.quickAdd')} style={styles.plus} onPress={() => setAdding(true)}>
        <Icon name="mdi:plus" size={32} color="onAction" />
      </Tap>
      {adding && <QuickAdd onClose={() => setAdding(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, height: 64, alignItems: 'center', gap: 2 },
  // Narrower than the +, which sits above the labels, so that the longest label fits a 320 dp phone.
  afterPlus: { marginLeft: 44 },
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  active: { backgroundColor: colors.tint },
  plus: {
    position: 'absolute',
    top: -22,
    alignSelf: 'center',
    width: PLUS,
    height: PLUS,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.action,
    boxShadow: SHADOW.raised,
  },
}));
