import { useContext, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { FACES, TEXT_SIZES } from '@/constants/fonts';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import { TextScaleContext } from '@/context/TextScaleContext';
import { themedStyles, useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { scaledText } from './scaledText';

export interface FieldProps extends Omit<TextInputProps, 'onChange'> {
  /** What a screen reader says. `Labelled` shows it. */
  label: string;
  icon?: IconName;
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  /** For names: the keyboard may suggest words, but is not asked to correct them. */
  asTyped?: boolean;
  ref?: Ref<TextInput>;
}

/** The box that is typed in. */
export function Field({ label, icon, before, after, invalid, asTyped, style, onFocus, onBlur, ...input }: FieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const scale = useContext(TextScaleContext);
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} color="soft" />}
      {before}
      <TextInput
        aria-label={label}
        autoComplete="off"
        // On Android, false also hides the suggestions, from which a phonetic keyboard's Tamil is chosen.
        autoCorrect={asTyped && Platform.OS !== 'android' ? false : undefined}
        placeholderTextColor={colors.soft}
        cursorColor={colors.action}
        style={scaledText([styles.input, input.multiline && styles.lines, style], scale)}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          setTyping(false);
          onBlur?.(event);
        }}
        {...input}
        onChange={() => setTyping(true)}
        // Android also selects all when a focused box changes size, and the next digit would replace those before it.
        selectTextOnFocus={input.selectTextOnFocus && !typing}
      />
      {after}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    ...FACES.tamil,
    fontSize: TEXT_SIZES.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { lineHeight: 26, minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
