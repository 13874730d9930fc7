import { useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FACES, TEXT_SIZES } from '@/constants/fonts';
import type { ColorName } from '@/constants/theme';
import { TextScaleContext } from '@/context/TextScaleContext';
import { useInks } from '@/context/ThemeContext';
import { useWords } from '@/hooks/useWords';
import { hasTamil } from '@/rules/text';

import { scaledText } from './scaledText';

export type TextSize = keyof typeof TEXT_SIZES;

export interface AppTextProps extends TextProps {
  size?: TextSize;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
  /** Takes the room that is left in a row, and wraps inside it. */
  fill?: boolean;
}

const RUNNING_TEXT: TextSize[] = ['body', 'label', 'caption', 'micro'];

const holdsTamil = (text: ReactNode): boolean =>
  Array.isArray(text) ? text.some(holdsTamil) : typeof text === 'string' && hasTamil(text);

export function AppText({
  size = 'body',
  color = 'ink',
  strong,
  centered,
  fill,
  style,
  allowFontScaling,
  maxFontSizeMultiplier: most,
  ...text
}: AppTextProps) {
  const inks = useInks();
  const { lang } = useWords();
  const chosenScale = useContext(TextScaleContext);
  const scales = allowFontScaling ?? size !== 'micro';
  const scale = scales ? Math.min(chosenScale, most ?? Infinity) : 1;
  const running = RUNNING_TEXT.includes(size);
  const tamil = (running && lang === 'ta') || holdsTamil(text.children);
  const face = `${tamil ? 'tamil' : 'latin'}${running ? (strong ? 'Strong' : '') : 'Title'}` as const;
  return (
    <Text
      allowFontScaling={scales}
      maxFontSizeMultiplier={most && most / scale}
      style={scaledText(
        [styles.text, styles[size], styles[face], inks[color], centered && styles.centered, fill && styles.fill, style],
        scale,
      )}
      {...text}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_SIZES,
  ...FACES,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
