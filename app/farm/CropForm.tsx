import { z } from 'zod';

import { ChoiceInput, FormField, RecentDayInput, RecordForm, TextInput } from '@/components/form';
import { Chip, Row } from '@/components/ui';
import { COMMON_CROPS } from '@/constants/farm';
import { useToday } from '@/context/TodayContext';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { CROP_STATUSES, crops } from '@/schema';
import { useFieldsQuery, useSaveCropMutation } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function CropForm({ route }: ScreenProps<{ id?: string; fieldId?: string } | undefined>) {
  const { id, fieldId } = route.params ?? {};
  const { t, say } = useWords();
  const go = useGo();
  const today = useToday();
  const { data: fields = [] } = useFieldsQuery();
  const [save] = useSaveCropMutation();
  const orOnlyField = (picked: string) => picked || (fields.length === 1 ? fields[0]!.id : '');

  return (
    <RecordForm
      table={crops}
      id={id}
      title={t(id ? 'farm.editCrop' : 'farm.newCrop')}
      initial={(row) => ({
        crop: row?.crop ?? '',
        fieldId: row?.fieldId ?? fieldId ?? '',
        sownOn: row?.sownOn ?? today,
        status: row?.status ?? 'growing',
      })}
      rules={() =>
        z.object({
          crop: typed.name(),
          fieldId: z.string().transform(orOnlyField).pipe(typed.picked()),
          sownOn: typed.day(today),
          status: z.enum(CROP_STATUSES),
        })
      }
      onSave={(crop) => save({ ...crop, id }).unwrap()}
    >
      {id && (
        <ChoiceInput
          name="status"
          label={t('farm.status')}
          options={CROP_STATUSES.map((value) => ({ value, label: t(`farm.${value}`) }))}
        />
      )}
      <TextInput
        name="crop"
        label={t('farm.crop')}
        placeholder={t('farm.anotherCrop')}
        suggestions={id ? undefined : COMMON_CROPS.map(say)}
      />
      <FormField name="fieldId" label={t('farm.field')}>
        {({ value, set }) => (
          <Row wrap>
            {fields.map((field) => (
              <Chip
                key={field.id}
                label={say(field.title)}
                chosen={field.id === orOnlyField(value)}
                onPress={() => set(field.id)}
              />
            ))}
            <Chip icon="add" label={t('farm.addField')} onPress={() => go.to({ screen: 'FieldForm' })} />
          </Row>
        )}
      </FormField>
      <RecentDayInput name="sownOn" label={t('farm.sownOn')} />
    </RecordForm>
  );
}
