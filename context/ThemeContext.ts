import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Colors } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT);

export const useColors = () => useContext(ThemeContext);

/** A style sheet over the colour tokens, built once for light and once for dark. Gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(define: (colors: Colors) => Styles) {
  const [light, dark] = [StyleSheet.create(define(LIGHT)), StyleSheet.create(define(DARK))];
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}
