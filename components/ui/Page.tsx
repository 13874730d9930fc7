import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Frame, type FrameProps } from './Frame';
import { Scroller } from './Scroller';

/** A screen whose content scrolls as one piece. For a list that can grow long, use `ListPage`. */
export function Page({ children, ...frame }: FrameProps & { children: ReactNode }) {
  return (
    <Frame {...frame}>
      {(header) => (
        <Scroller>
          {header}
          <View style={styles.content}>{children}</View>
        </Scroller>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: 40 },
});
