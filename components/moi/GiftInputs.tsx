import { useFormikContext } from 'formik';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AmountInput, GoldInput, NoteInput, TextInput } from '@/components/form';
import { Chip } from '@/components/ui';
import { MOI_AMOUNTS } from '@/constants/moi';
import { useWords } from '@/hooks/useWords';
import { goldAsTyped } from '@/rules/gold';
import { isGift } from '@/rules/moi';
import { because, typed } from '@/rules/typed';
import type { MoiEntry } from '@/services/moi/entries';

export const giftValues = (currency: string, row?: MoiEntry) => ({
  amount: row?.amount ?? '',
  currency: row?.currency ?? currency,
  item: row?.item ?? '',
  ...goldAsTyped('goldGrams', row),
  note: row?.note ?? '',
  byUpi: row?.byUpi ?? false,
  accountId: row?.accountId ?? '',
  unfolded: !!(row?.item || row?.goldGrams || row?.note),
});

type GiftValues = ReturnType<typeof giftValues>;

export const giftRules = (values: GiftValues) => ({
  amount: typed.optional(typed.amount(values.currency)).refine(() => isGift(values), because('moi.noGift')),
  currency: typed.picked(),
  item: typed.line(),
  goldGrams: typed.optional(typed.gold(values.goldUnit)),
  goldUnit: typed.goldUnit(),
  note: typed.text(),
  byUpi: z.boolean(),
  accountId: typed.optional(typed.picked()),
});

/** An amount, by chip or by typing, with gold and an item folded away until wanted. Props go to the amount. */
export function GiftInputs(amount: ComponentProps<typeof AmountInput>) {
  const { t } = useWords();
  const { values, setFieldValue } = useFormikContext<GiftValues>();
  return (
    <>
      <AmountInput small suggestions={MOI_AMOUNTS} {...amount} />

      {values.unfolded ? (
        <>
          <GoldInput name="goldGrams" label={t('moi.gold')} optional />
          <TextInput name="item" label={t('moi.item')} optional />
          <NoteInput />
        </>
      ) : (
        <Chip icon="gift" label={t('moi.inKind')} style={styles.fold} onPress={() => setFieldValue('unfolded', true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fold: { flexGrow: 0 } });
