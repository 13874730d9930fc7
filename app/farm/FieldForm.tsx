import { z } from 'zod';

import { ChoiceInput, MoreInputs, NumberInput, RecordForm, TextInput, UnitInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { AREA_UNITS, fromAcres, spokenArea, toAcres } from '@/rules/farm';
import { typed } from '@/rules/typed';
import { fields, TENURES } from '@/schema';
import { useSaveFieldMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function FieldForm({ route }: ScreenProps<{ id?: string } | undefined>) {
  const id = route.params?.id;
  const { t } = useWords();
  const [save] = useSaveFieldMutation();
  const units = AREA_UNITS.map((value) => ({ value, label: t(`farm.unit_${value}`) }));

  return (
    <RecordForm
      table={fields}
      id={id}
      title={t(id ? 'farm.editField' : 'farm.newField')}
      initial={(row) => ({
        name: row?.name ?? '',
        ...(row ? spokenArea(row.areaAcres) : { area: '', unit: AREA_UNITS[0] }),
        location: row?.location ?? '',
        tenure: row?.tenure ?? 'own',
        leased: !!row && row.tenure !== 'own',
      })}
      rules={({ unit }) =>
        z.object({
          name: typed.name(),
          area: typed.number({ places: unit === 'acres' ? 5 : 3 }).transform((area) => toAcres(area, unit)),
          location: typed.line(),
          tenure: z.enum(TENURES),
        })
      }
      onSave={({ area, ...field }) => save({ ...field, areaAcres: area, id }).unwrap()}
    >
      <TextInput name="name" label={t('common.name')} autoFocus={!id} />
      <NumberInput name="area" label={t('farm.area')} />
      <UnitInput
        name="unit"
        of="area"
        options={units}
        hint={t('farm.areaHint')}
        convert={(area, from, to) => fromAcres(toAcres(area, from), to)}
      />
      <TextInput name="location" label={t('farm.location')} optional />
      <MoreInputs names={['leased']}>
        <ChoiceInput
          name="tenure"
          label={t('farm.of_tenure')}
          hint={t('farm.tenureHint')}
          options={TENURES.map((value) => ({ value, label: t(`farm.is_${value}`) }))}
        />
      </MoreInputs>
    </RecordForm>
  );
}
