import { z } from 'zod';

import {
  AmountInput,
  ChoiceInput,
  GoldInput,
  MoreInputs,
  RecentDayInput,
  RecordForm,
  SwitchInput,
  TextInput,
} from '@/components/form';
import { GoldRateRow } from '@/components/savings/GoldRateRow';
import { MATURITY_FIELDS, MaturityInputs, maturityRules, maturityValues } from '@/components/savings/MaturityInputs';
import { MaturityReceived } from '@/components/savings/MaturityReceived';
import { ASSET_ICONS } from '@/constants/assets';
import { useSettings } from '@/context/SettingsContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/hooks/useWords';
import { goldAsTyped } from '@/rules/gold';
import { typed } from '@/rules/typed';
import { ASSET_TYPES, assets } from '@/schema';
import { useGoldRateQuery, useSaveAssetMutation } from '@/store/savings';
import type { ScreenProps } from '@/types/routes';

const isWeighed = ({ type, byWeight }: { type: string; byWeight: boolean }) => type === 'gold' && byWeight;

/** The rule of a field that is out of sight. */
const unused = () => z.unknown().transform(() => undefined);

function WeightInputs({ currency }: { currency: string }) {
  const { t } = useWords();
  const { currentData: rate } = useGoldRateQuery(currency);
  return (
    <>
      <GoldInput name="weightGrams" label={t('common.weight')} />
      {rate === null ? (
        <AmountInput
          small
          name="goldRate"
          label={t('savings.goldRate')}
          hint={t('savings.goldRateHint')}
          currency={currency}
        />
      ) : (
        <GoldRateRow currency={currency} />
      )}
    </>
  );
}

export function AssetForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const settings = useSettings();
  const today = useToday();
  const [save] = useSaveAssetMutation();
  const types = ASSET_TYPES.map((value) => ({ value, label: t(`savings.type_${value}`), icon: ASSET_ICONS[value] }));

  return (
    <RecordForm
      table={assets}
      id={id}
      title={t(id ? 'savings.editAsset' : 'savings.newAsset')}
      initial={(row) => ({
        value: row?.value ?? '',
        currency: row?.currency ?? settings.currency,
        type: row?.type ?? '',
        name: row?.name ?? '',
        asOf: row?.asOf ?? today,
        byWeight: !!row?.weightGrams,
        ...goldAsTyped('weightGrams', row),
        goldRate: '',
        ...maturityValues(row),
      })}
      rules={(values) =>
        z.object({
          value: isWeighed(values) ? unused() : typed.amount(values.currency),
          currency: typed.picked(),
          type: z.enum(ASSET_TYPES),
          name: typed.name(),
          asOf: typed.day(),
          weightGrams: isWeighed(values) ? typed.gold(values.goldUnit) : unused(),
          goldUnit: typed.goldUnit(),
          goldRate: isWeighed(values) ? typed.optional(typed.amount(values.currency)) : unused(),
          ...maturityRules(values.currency),
        })
      }
      onSave={(asset) => save({ ...asset, id }).unwrap()}
    >
      {({ values }) => (
        <>
          {!isWeighed(values) && <AmountInput name="value" label={t('savings.value')} autoFocus={!values.type} />}
          <ChoiceInput name="type" label={t('savings.type')} options={types} />
          {values.type === 'gold' && <SwitchInput name="byWeight" label={t('savings.byWeight')} />}
          <TextInput name="name" label={t('common.name')} />
          {isWeighed(values) ? (
            <WeightInputs currency={values.currency} />
          ) : (
            <RecentDayInput name="asOf" label={t('savings.asOf')} />
          )}
          {values.type === 'deposit' && (
            <MoreInputs names={MATURITY_FIELDS}>
              <MaturityInputs currency={values.currency} />
            </MoreInputs>
          )}
          {id ? <MaturityReceived savingId={id} awaited={values.type === 'deposit'} /> : null}
        </>
      )}
    </RecordForm>
  );
}
