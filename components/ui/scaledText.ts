import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { remembered } from '@/utils/remembered';

const readyStyles = (property: 'fontSize' | 'lineHeight') =>
  remembered((size: number) => StyleSheet.create({ text: { [property]: size } }).text);
const [withFontSize, withLineHeight] = [readyStyles('fontSize'), readyStyles('lineHeight')];

/** The style with its text made so many times larger. */
export function scaledText(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, !!fontSize && withFontSize(fontSize * scale), !!lineHeight && withLineHeight(lineHeight * scale)];
}
