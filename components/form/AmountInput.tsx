import { useFormikContext } from 'formik';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { CurrencySheet } from '@/components/money/CurrencySheet';
import { AppText, Chip, Field, Icon, IconDisc, Row, Tap, type FieldProps } from '@/components/ui';
import { FACES, TEXT_SIZES } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { parseSum } from '@/rules/amount';
import { formatMoney, shown, symbolOf } from '@/rules/money';

import { FormField, type InputProps } from './FormField';

interface AmountInputProps extends Partial<InputProps>, Omit<FieldProps, 'label'> {
  /** A currency that cannot be changed here. Without it, the input reads and sets the form's `currency`. */
  currency?: string;
  /** The size of an ordinary field, for an amount that is not the form's main one. */
  small?: boolean;
  /** Usual amounts, as chips. They lie above the box, where the keyboard cannot cover them. */
  suggestions?: readonly string[];
}

/** Every amount in the app is typed here. It shows the amount, or the sum, as understood whenever that reads differently. */
export function AmountInput({
  name = 'amount',
  label,
  optional,
  hint,
  currency: fixed,
  small,
  suggestions,
  ref,
  onChangeText,
  ...field
}: AmountInputProps) {
  const styles = useStyles();
  const { t } = useWords();
  const large = useLargeText();
  const { values, setFieldValue } = useFormikContext<Record<string, string>>();
  const [picking, setPicking] = useState(false);
  const [typedIn, setTypedIn] = useState(false);
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current!);

  const title = label ?? t('common.amount');
  const currency = fixed ?? values.currency!;
  const text = values[name] ?? '';
  const amount = parseSum(text);
  const understood = amount && shown(amount, currency) === amount ? formatMoney({ amount, currency }) : null;
  const adding = text.includes('+');
  const size = small || large || text.length > 7 ? 'medium' : text.length > 5 ? 'large' : 'hero';

  const awaitsMore = text.endsWith('+');
  useEffect(() => {
    if (awaitsMore) box.current?.focus();
  }, [awaitsMore]);

  // A phone's decimal keypad has no plus key.
  const plus = typedIn && text !== '' && (
    <Tap
      aria-label={t('common.plus')}
      style={styles.plus}
      onPress={() => awaitsMore || setFieldValue(name, `${text.trim()}+`)}
    >
      <IconDisc icon="add" size={34} />
    </Tap>
  );

  const switcher = !fixed && (
    <Tap
      aria-label={`${t('common.currency')}: ${currency}`}
      style={[styles.currency, large ? styles.below : small && styles.bare]}
      onPress={() => setPicking(true)}
    >
      <AppText size="label" strong>
        {currency}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Tap>
  );
  const symbol = (fixed || currency === 'INR') && (
    <AppText aria-hidden size={size !== 'medium' && currency === 'INR' ? size : 'small'} style={styles.symbol}>
      {symbolOf(currency)}
    </AppText>
  );

  return (
    <FormField
      name={name}
      label={title}
      optional={optional}
      hint={understood && understood !== symbolOf(currency) + text ? `${adding ? '= ' : ''}${understood}` : hint}
    >
      {({ value, set, invalid }) => (
        <>
          {suggestions && (
            <Row wrap style={styles.suggestions}>
              {suggestions.map((usual) => (
                <Chip
                  key={usual}
                  repeatable
                  style={styles.suggestion}
                  label={formatMoney({ amount: usual, currency })}
                  chosen={usual === amount}
                  onPress={() => set(usual)}
                />
              ))}
            </Row>
          )}
          <Field
            ref={box}
            label={title}
            inputMode="decimal"
            value={value}
            onChangeText={(typed) => {
              setTypedIn(true);
              (onChangeText ?? set)(typed);
            }}
            invalid={invalid}
            before={symbol}
            after={
              <>
                {plus}
                {!large && switcher}
              </>
            }
            style={[styles.figure, !small && styles.tall, styles[size]]}
            {...field}
            selectTextOnFocus={field.selectTextOnFocus && !adding}
          />
          {large && switcher}
          {picking && (
            <CurrencySheet
              value={currency}
              onPick={(code) => setFieldValue('currency', code)}
              onClose={() => setPicking(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: FACES.latinTitle,
  tall: { minHeight: 74 },
  hero: { fontSize: TEXT_SIZES.hero.fontSize },
  large: { fontSize: TEXT_SIZES.large.fontSize },
  medium: { fontSize: TEXT_SIZES.medium.fontSize },
  plus: { alignItems: 'center', marginHorizontal: -SPACE.sm },
  symbol: { flexShrink: 0, marginRight: -SPACE.xs },
  currency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sunken,
  },
  suggestions: { marginBottom: SPACE.xs },
  suggestion: { minWidth: '30%' },
  // A well would touch the edges of a small box.
  bare: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  below: { alignSelf: 'flex-end' },
}));
