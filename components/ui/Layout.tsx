import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useFills } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** What does not fit goes on the next line. */
  wrap?: boolean;
  /** First child at the start and last at the end, on two lines if need be. */
  spread?: boolean;
}

const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...SPACE, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

export function Column({ gap = 'sm', fill, style, ...view }: ColumnProps) {
  return <View style={[GAPS[gap], fill && styles.fill, style]} {...view} />;
}

export function Row({ gap = 'sm', fill, wrap, spread, style, ...view }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        GAPS[gap],
        fill && styles.fill,
        (wrap || spread) && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...view}
    />
  );
}

/** Children in equal columns, which become one column when text is large. */
export function Grid({ columns = 2, children }: { columns?: number; children: ViewProps['children'] }) {
  const count = useLargeText() ? Math.floor(columns / 2) || 1 : columns;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, { width: `${Math.floor(10_000 / count) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={[styles.divider, useFills().line]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  divider: { height: 1 },
});
