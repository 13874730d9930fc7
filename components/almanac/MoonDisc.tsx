import { StyleSheet, View } from 'react-native';

import { DARK, RADIUS } from '@/constants/theme';

/** It is drawn in a sky of this size, and scaled. */
const SKY = 44;
const MOON = 30;
const CRATERS = [
  { left: 16.5, top: 6.5, width: 5, height: 5 },
  { left: 9, top: 17, width: 6, height: 6 },
  { left: 20.5, top: 17.5, width: 3, height: 3 },
];
/** Beyond this, the other half would show only as a fringe. */
const WHOLE = 0.99;

/** The moon in the night sky, the same in light and dark. `phase` runs from 0 at new moon through 0.5 at full moon. */
export function MoonDisc({ phase, size = SKY }: { phase: number; size?: number }) {
  const bulge = Math.cos(phase * 2 * Math.PI);
  const crescent = bulge > 0;
  const [most, rest] = crescent ? [styles.dark, styles.lit] : [styles.lit, styles.dark];
  const waxing = phase < 0.5;
  return (
    <View aria-hidden style={[styles.sky, { width: size, height: size }]}>
      <View style={[styles.moon, most, { transform: [{ scale: size / SKY }] }]}>
        {Math.abs(bulge) < WHOLE && (
          <>
            <View style={[styles.half, rest, crescent === waxing ? styles.right : styles.left]} />
            <View style={[styles.moon, most, { transform: [{ scaleX: Math.abs(bulge) }] }]} />
          </>
        )}
        {CRATERS.map((crater) => (
          <View key={crater.left} style={[styles.crater, crater]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: DARK.page },
  moon: { width: MOON, height: MOON, borderRadius: MOON / 2 },
  dark: { backgroundColor: DARK.line },
  lit: { backgroundColor: DARK.leaf },
  half: { position: 'absolute', width: MOON / 2, height: MOON },
  left: { left: 0, borderTopLeftRadius: MOON / 2, borderBottomLeftRadius: MOON / 2 },
  right: { right: 0, borderTopRightRadius: MOON / 2, borderBottomRightRadius: MOON / 2 },
  crater: { position: 'absolute', borderRadius: RADIUS.round, opacity: 0.12, backgroundColor: DARK.page },
});
