import { Children } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FACES, TEXT_SIZES } from '@/constants/fonts';
import type { ColorName } from '@/constants/theme';
import { useInks } from '@/context/ThemeContext';
import { useWords } from '@/hooks/useWords';
import { hasTamil } from '@/rules/text';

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

export function AppText({ size = 'body', color = 'ink', strong, centered, fill, style, ...text }: AppTextProps) {
  const inks = useInks();
  const { lang } = useWords();
  const running = RUNNING_TEXT.includes(size);
  const tamil =
    (running && lang === 'ta') ||
    Children.toArray(text.children).some((part) => typeof part === 'string' && hasTamil(part));
  const face = `${tamil ? 'tamil' : 'latin'}${running ? (strong ? 'Strong' : '') : 'Title'}` as const;
  return (
    <Text
      allowFontScaling={size !== 'micro'}
      style={[
        styles.text,
        styles[size],
        styles[face],
        inks[color],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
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
