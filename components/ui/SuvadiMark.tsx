import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { MARK_SVG } from '@/constants/mark';

/** The bundle of palm leaves, for a forest ground. */
export function SuvadiMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK_SVG} width={size} height={size} />
    </View>
  );
}
