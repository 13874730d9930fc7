import { StyleSheet, View } from 'react-native';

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

/** A day, a month or a year between two arrows. */
export function DateStepper({ label, detail, onStep, onPress, onBand }: DateStepperProps) {
  const { t } = useWords();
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
  return (
    <Row gap="none">
      <RoundButton bare tone={tone} icon="chevron-back" label={t('common.earlier')} onPress={() => onStep(-1)} />
      {onPress ? (
        <Tap style={styles.middle} onPress={onPress}>
          {words}
        </Tap>
      ) : (
        <View style={styles.middle}>{words}</View>
      )}
      <RoundButton bare tone={tone} icon="chevron-forward" label={t('common.later')} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1 } });
