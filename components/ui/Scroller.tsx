import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

/** Scrolls the page or the sheet to a view inside it. */
export const RevealContext = createContext((_view: View) => {});

export function Scroller({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_, top) => scroll.current?.scrollTo({ y: top - SPACE.md }));
  }, []);

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
