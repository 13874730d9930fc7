import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Frame, type FrameProps } from './Frame';

/** Scrolls the page to a view inside it. */
export const RevealContext = createContext((_view: View) => {});

/** A screen whose content scrolls as one piece. For a list that can grow long, use `ListPage`. */
export function Page({ children, ...frame }: FrameProps & { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_, top) => scroll.current?.scrollTo({ y: top - SPACE.md }));
  }, []);

  return (
    <Frame {...frame}>
      {(header) => (
        <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <View ref={content} collapsable={false} style={styles.grow}>
            {header}
            <View style={styles.content}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </View>
        </ScrollView>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: 40 },
});
