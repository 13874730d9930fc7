import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import type { AlmanacDay } from '@/rules/almanac';

/** How each period of the day looks: its icon's colour in a list, and its ground and ink on the bar. */
export const PERIODS = {
  nallaNeram: { icon: 'checkmark-circle', color: 'action', ground: 'action', ink: 'onAction' },
  rahuKalam: { icon: 'close-circle', color: 'danger', ground: 'danger', ink: 'onAction' },
  yamagandam: { icon: 'warning', color: 'warn', ground: 'warnTint', ink: 'warn' },
  kuligai: { icon: 'ellipse-outline', color: 'info', ground: 'infoTint', ink: 'info' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; ground: ColorName; ink: ColorName }>;

export type PeriodName = keyof typeof PERIODS;

export const spansOf = (day: AlmanacDay, name: PeriodName) => [day[name]].flat();
