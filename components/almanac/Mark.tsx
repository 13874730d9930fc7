import { View, type ViewStyle } from 'react-native';

import { DARK, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import type { TextKey } from '@/locales';
import { isFestival, type Observance } from '@/rules/almanac';
import type { AgendaItem } from '@/types/feeds';

/** In the order in which they get a place in a crowded day. */
export const MARK_LABELS = {
  waxingMuhurtham: 'almanac.waxingMuhurtham',
  waningMuhurtham: 'almanac.waningMuhurtham',
  amavasai: 'almanac.amavasai',
  pournami: 'almanac.pournami',
  due: 'almanac.due',
  holiday: 'almanac.holiday',
  birthday: 'almanac.birthday',
  task: 'common.task',
  festival: 'almanac.festival',
  reminder: 'common.reminder',
} satisfies Record<string, TextKey>;

export type MarkName = keyof typeof MARK_LABELS;
export const MARKS = Object.keys(MARK_LABELS) as MarkName[];

/** A muhurtham is a ring round the date, and leaves the room under it to the other marks. */
export const ringsDate = (name: MarkName) => name === 'waxingMuhurtham' || name === 'waningMuhurtham';

export function marksOf(observances: Observance[], items: AgendaItem[]) {
  const found = new Set<string>([
    ...observances.map((name) => (isFestival(name) ? 'festival' : name)),
    ...items.filter(({ daily }) => !daily).map(({ kind }) => (kind === 'remembrance' ? 'birthday' : kind)),
  ]);
  return MARKS.filter((name) => found.has(name));
}

export function Mark({ name, style }: { name: MarkName; style?: ViewStyle }) {
  return <View style={[useStyles()[name], style]} />;
}

const useStyles = themedStyles((colors) => {
  const moon = { width: 12, height: 12, borderRadius: 6, borderWidth: 1, borderColor: colors.ink };
  const ring = { minWidth: 18, minHeight: 14, borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.warn };
  return {
    waxingMuhurtham: { ...ring, backgroundColor: colors.warnTint },
    waningMuhurtham: { ...ring, borderStyle: 'dashed' },
    amavasai: { ...moon, backgroundColor: DARK.page },
    pournami: { ...moon, backgroundColor: colors.leaf },
    due: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.warn },
    // Smaller than a due date's, which a daily reminder would otherwise drown.
    reminder: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.soft },
    holiday: { width: 10, height: 4, backgroundColor: colors.danger },
    birthday: { width: 7, height: 7, margin: 1, transform: [{ rotate: '45deg' }], backgroundColor: colors.info },
    task: { width: 9, height: 9, borderRadius: 5, borderWidth: 2, borderColor: colors.action },
    festival: {
      borderRightWidth: 5,
      borderBottomWidth: 9,
      borderLeftWidth: 5,
      borderColor: 'transparent',
      borderBottomColor: colors.action,
    },
  };
});
