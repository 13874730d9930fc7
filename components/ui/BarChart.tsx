import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface Bar {
  label: string;
  /** Sets the length only. The figure that is read is `text`. */
  value: number;
  text: string;
  color?: ColorName;
}

/** Bars with every value printed. `most` gives several charts one scale. */
export function BarChart({ bars, most = Math.max(...bars.map((bar) => bar.value)) }: { bars: Bar[]; most?: number }) {
  const fills = useFills();
  return (
    <Column gap="xs">
      {bars.map(({ label, value, text, color = 'action' }, index) => (
        <View key={index}>
          <Row spread gap="none">
            <AppText size="label" color="soft">
              {label}
            </AppText>
            <AppText size="label" strong>
              {text}
            </AppText>
          </Row>
          <View style={[styles.bar, fills.sunken]}>
            {value > 0 && <View style={[styles.bar, fills[color], { width: `${(value / most) * 100}%` }]} />}
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, minWidth: 8, borderRadius: RADIUS.round } });
