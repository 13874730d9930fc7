import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT, type ColorName, type Colors } from '@/constants/theme';
import { remembered } from '@/utils/remembered';

export const ThemeContext = createContext(LIGHT);

export const useColors = () => useContext(ThemeContext);

/** A style sheet over the colour tokens, built when light or dark first needs it. Gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(define: (colors: Colors) => Styles) {
  const stylesIn = remembered((colors: Colors) => StyleSheet.create(define(colors)));
  return function useStyles() {
    return stylesIn(useColors());
  };
}

const forEachColor = <Style>(colors: Colors, style: (color: string) => Style) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, style(color)])) as Record<ColorName, Style>;

/** Each colour as a ready style for text, and for a background. These draw quicker than a style made on the spot. */
export const useInks = themedStyles((colors) => forEachColor(colors, (color) => ({ color })));
export const useFills = themedStyles((colors) => forEachColor(colors, (backgroundColor) => ({ backgroundColor })));
