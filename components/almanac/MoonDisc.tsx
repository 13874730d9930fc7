import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { DARK } from '@/constants/theme';

const RADIUS = 15;
const CRATERS = [
  { cx: 4, cy: -6, r: 2.5 },
  { cx: -3, cy: 5, r: 3 },
  { cx: 7, cy: 4, r: 1.5 },
];

/** The moon in the night sky, the same in light and dark. `phase` runs from 0 at new moon through 0.5 at full moon. */
export function MoonDisc({ phase, size = 44 }: { phase: number; size?: number }) {
  const bulge = Math.cos(phase * 2 * Math.PI);
  const litOnRight = phase < 0.5;
  // Down the lit edge, then back up the edge of the shadow.
  const edge = `A${RADIUS} ${RADIUS} 0 0 ${Number(litOnRight)} 0 ${RADIUS}`;
  const shadow = `A${(Math.abs(bulge) * RADIUS).toFixed(2)} ${RADIUS} 0 0 ${Number(bulge < 0 === litOnRight)} 0 ${-RADIUS}`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-22 -22 44 44">
        <Circle r={22} fill={DARK.page} />
        <Circle r={RADIUS} fill={DARK.line} />
        <Path d={`M0 ${-RADIUS}${edge}${shadow}Z`} fill={DARK.leaf} />
        {CRATERS.map((crater) => (
          <Circle key={crater.r} {...crater} fill={DARK.page} opacity={0.12} />
        ))}
      </Svg>
    </View>
  );
}
