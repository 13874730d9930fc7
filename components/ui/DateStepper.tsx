import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { AppText } from './AppText';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Tap } from './Tap';

interface DateStepperProps {
  label: string;
  detail?: string;
  onStep(step: -1 | 1): void;
  /** A tap on the label, to open a picker. */
  onPress?(): void;
  /** It sits in the header. */
  onBand?: boolean;
}

/** A day, a month or a year between two arrows, or above them when text is large. */
export function DateStepper({ label, detail, onStep, onPress, onBand }: DateStepperProps) {
  const { t } = useWords();
  const stacked = useLargeText();
  const tone = onBand ? 'band' : 'good';
  const words = (
    <>
      <AppText strong centered size={onBand ? 'heading' : 'body'} color={onBand ? 'onBand' : 'ink'} aria-live="polite">
        {label}
      </AppText>
      {detail ? (
        <AppText size="caption" centered color={onBand ? 'onBandSoft' : 'soft'}>
          {detail}
        </AppText>
      ) : null}
    </>
  );
  const middle = onPress ? <Tap onPress={onPress}>{words}</Tap> : words;
  return (
    <View>
      {stacked && middle}
      <Row gap="none">
        <RoundButton
          bare
          repeatable
          tone={tone}
          icon="chevron-back"
          label={t('common.earlier')}
          onPress={() => onStep(-1)}
        />
        <View style={styles.middle}>{!stacked && middle}</View>
        <RoundButton
          bare
          repeatable
          tone={tone}
          icon="chevron-forward"
          label={t('common.later')}
          onPress={() => onStep(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1 } });
