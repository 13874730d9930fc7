import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Button, CoverPage, Icon, RoundButton, Row, SuvadiMark, Tap } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { PIN_DIGITS } from '@/rules/lockout';

/** On a shorter screen, the mark and tall keys would push the buttons out of sight. */
const ROOMY_HEIGHT = 760;

interface PinPadProps {
  title: string;
  prompt: string;
  action: { label: string; icon: IconName };
  onSubmit(pin: string): unknown;
  /** Shown in place of the dots until a digit is pressed. */
  message?: string;
  disabled?: boolean;
  onFingerprint?(): void;
  onCancel?(): void;
  children?: ReactNode;
}

export function PinPad({
  title,
  prompt,
  action,
  onSubmit,
  message,
  disabled,
  onFingerprint,
  onCancel,
  children,
}: PinPadProps) {
  const styles = useStyles();
  const { t } = useWords();
  const { height } = useWindowDimensions();
  const compact = useLargeText() || height < ROOMY_HEIGHT;
  const [pin, setPin] = useState('');
  const [short, setShort] = useState(false);

  function submit() {
    setPin('');
    setShort(pin.length < PIN_DIGITS.least);
    return pin.length >= PIN_DIGITS.least && onSubmit(pin);
  }

  const key = (digit: string) => (
    <Tap
      key={digit}
      repeatable
      disabled={disabled}
      style={[styles.key, styles.digit, !compact && styles.tall]}
      onPress={() => setPin((typed) => (typed + digit).slice(0, PIN_DIGITS.most))}
    >
      <AppText size="large" maxFontSizeMultiplier={1.3}>
        {digit}
      </AppText>
    </Tap>
  );

  const band = (
    <>
      {!compact && <SuvadiMark size={104} />}
      <AppText
        role="heading"
        size={compact ? 'heading' : 'title'}
        color="onBand"
        centered
        style={compact && onCancel && styles.besideBack}
      >
        {title}
      </AppText>
      <AppText color="onBandSoft" centered>
        {prompt}
      </AppText>
      <View aria-live="polite" collapsable={false} style={styles.readout}>
        {pin ? (
          <Row gap="gutter" accessible role="img" aria-label={t('lock.digits', { digits: pin.length })}>
            {[...pin].map((_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </Row>
        ) : (
          <AppText role="alert" strong color="leaf" centered>
            {short ? t('lock.tooShort') : message}
          </AppText>
        )}
      </View>
      {onCancel && (
        <View style={styles.cancel}>
          <RoundButton icon="arrow-back" label={t('common.back')} onPress={onCancel} />
        </View>
      )}
    </>
  );

  return (
    <CoverPage band={band}>
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap="md">
          {[...digits].map(key)}
        </Row>
      ))}
      <Row gap="md">
        {onFingerprint ? (
          <Tap
            aria-label={t('lock.fingerprint')}
            disabled={disabled}
            style={[styles.key, styles.finger]}
            onPress={onFingerprint}
          >
            <Icon name="finger-print" size={32} color="action" />
          </Tap>
        ) : (
          <View style={styles.key} />
        )}
        {key('0')}
        <Tap
          repeatable
          aria-label={t('lock.backspace')}
          disabled={disabled}
          style={styles.key}
          onPress={() => setPin(pin.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={30} color="soft" />
        </Tap>
      </Row>
      <Button {...action} disabled={disabled} onPress={submit} />
      {children}
    </CoverPage>
  );
}

const useStyles = themedStyles((colors) => ({
  readout: { minHeight: 56, maxWidth: '100%', justifyContent: 'center' },
  dot: { width: 20, height: 20, borderRadius: RADIUS.round, backgroundColor: colors.lime },
  cancel: { position: 'absolute', top: SPACE.md, left: SPACE.gutter },
  key: {
    flex: 1,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  tall: { minHeight: 60 },
  besideBack: { paddingHorizontal: TOUCH, paddingVertical: SPACE.sm },
  digit: { borderColor: colors.edge, backgroundColor: colors.card },
  finger: { backgroundColor: colors.tint },
}));
