import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type ColorName, type Colors } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT);

export const useColors = () => useContext(ThemeContext);

/** A style sheet over the colour tokens, built once for light and once for dark. Gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(define: (colors: Colors) => Styles) {
  const [light, dark] = [StyleSheet.create(define(LIGHT)), StyleSheet.create(define(DARK))];
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

const forEachColor = <Style>(colors: Colors, style: (color: string) => Style) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, style(color)])) as Record<ColorName, Style>;

/** Each colour as a ready style for text, and for a background. These draw quicker than a style made on the spot. */
export const useInks = themedStyles((colors) => forEachColor(colors, (color) => ({ color })));
export const useFills = themedStyles((colors) => forEachColor(colors, (backgroundColor) => ({ backgroundColor })));
