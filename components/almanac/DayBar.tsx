import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles, useColors } from '@/context/ThemeContext';
import { useMinute } from '@/hooks/useMinute';
import { useWords } from '@/hooks/useWords';
import type { AlmanacDay } from '@/rules/almanac';
import { timeOf } from '@/rules/dates';

import { PERIODS, spansOf } from './periods';

const QUARTER_HOUR = 900_000;
/** Rahu kalam is drawn last, so nothing hides it. */
const LAYERS = ['kuligai', 'yamagandam', 'nallaNeram', 'rahuKalam'] as const;

const percent = (share: number) => `${share * 100}%` as const;

/** Every second hour of the phone's clock. Zones differ from UTC by whole quarter hours. */
function evenHours(from: Date, to: Date) {
  const first = Math.ceil(+from / QUARTER_HOUR);
  return Array.from({ length: +to / QUARTER_HOUR - first }, (_, n) => new Date((first + n) * QUARTER_HOUR)).filter(
    (instant) => instant.getMinutes() < 15 && instant.getHours() % 2 === 0,
  );
}

/** Sunrise to sunset with the day's periods. The list below it says the same in words. */
export function DayBar({ day }: { day: AlmanacDay }) {
  const styles = useStyles();
  const colors = useColors();
  const { t, time } = useWords();
  const now = new Date(useMinute());
  const share = (instant: Date) => (+instant - +day.sunrise) / (+day.sunset - +day.sunrise);
  return (
    <View>
      <View aria-hidden style={styles.hours}>
        {evenHours(day.sunrise, day.sunset).map((hour) => (
          <AppText key={+hour} size="micro" color="soft" centered style={[styles.hour, { left: percent(share(hour)) }]}>
            {hour.getHours() % 12 || 12}
          </AppText>
        ))}
      </View>
      <View aria-hidden style={styles.bar}>
        {LAYERS.map((name) =>
          spansOf(day, name).map(({ start, end }) => (
            <View
              key={+start}
              style={[
                styles.span,
                {
                  left: percent(share(start)),
                  right: percent(1 - share(end)),
                  backgroundColor: colors[PERIODS[name].ground],
                },
              ]}
            >
              <Icon name={PERIODS[name].icon} size={16} color={PERIODS[name].ink} />
            </View>
          )),
        )}
      </View>
      {now >= day.sunrise && now <= day.sunset && (
        <>
          <View style={[styles.pointer, { left: percent(share(now)) }]} />
          <View style={styles.caption}>
            <View style={{ flex: share(now) }} />
            <AppText size="caption" strong>{`${t('almanac.now')} ${time(timeOf(now))}`}</AppText>
            <View style={{ flex: 1 - share(now) }} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hours: { height: 20 },
  hour: { position: 'absolute', width: 20, marginLeft: -10 },
  bar: {
    height: 36,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.sunken,
  },
  span: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  pointer: {
    width: 12,
    marginTop: 2,
    marginLeft: -6,
    borderRightWidth: 6,
    borderBottomWidth: 7,
    borderLeftWidth: 6,
    borderColor: 'transparent',
    borderBottomColor: colors.ink,
  },
  caption: { flexDirection: 'row' },
}));
