import { StyleSheet } from 'react-native';

import { AppText, Field, Icon, Labelled, Row, type FieldProps } from '@/components/ui';
import { FACES, TEXT_SIZES } from '@/constants/fonts';
import { SPACE } from '@/constants/theme';
import { useLargeText, useTextScale } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';

import { useMilkCell, type MilkCellFacts } from './useMilkCell';

export const SESSION_ICONS = { am: 'sunny-outline', pm: 'moon-outline' } as const;

/** The characters that fit beside the session's name on the narrowest phone. A longer figure leaves only its icon. */
const ROOM_BESIDE_WORD = 3;

export type CellControl = Pick<FieldProps, 'ref' | 'autoFocus' | 'submitBehavior' | 'onSubmitEditing'>;

export function MilkCell({ control, ...facts }: MilkCellFacts & { control: CellControl }) {
  const { t, say } = useWords();
  const large = useLargeText();
  const fontScale = useTextScale();
  const { fault, ...input } = useMilkCell(facts);
  const { session } = facts.slot;
  const caption = (
    <Row aria-hidden gap="xs" style={styles.caption}>
      <Icon name={SESSION_ICONS[session]} size={16} color="soft" />
      {!large && input.value.length * fontScale <= ROOM_BESIDE_WORD && (
        <AppText size="label" color="soft">
          {t(`farm.${session}Short`)}
        </AppText>
      )}
    </Row>
  );
  return (
    <Labelled label={large ? t(`farm.${session}`) : undefined} hint={facts.hint} error={say(fault)}>
      <Field
        label={facts.name}
        inputMode="decimal"
        returnKeyType="next"
        selectTextOnFocus
        placeholder="+"
        invalid={!!fault}
        before={caption}
        style={styles.figure}
        {...input}
        {...control}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // It lies under the input, so that a thumb anywhere on the cell lands in it.
  caption: { position: 'absolute', left: SPACE.sm, pointerEvents: 'none' },
  figure: { ...FACES.latinTitle, fontSize: TEXT_SIZES.medium.fontSize, textAlign: 'right' },
});
