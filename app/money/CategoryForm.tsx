import { skipToken } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import { ChoiceInput, FormField, RecordForm, TextInput } from '@/components/form';
import { useKindOptions } from '@/components/money/options';
import { IconDisc, Row, Tap } from '@/components/ui';
import { CATEGORY_ICONS } from '@/constants/categories';
import { TOUCH } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { categories, EPOCH, MONEY_KINDS } from '@/schema';
import { useSaveCategoryMutation } from '@/store/money';
import { useDeleteEffectsQuery, useRecordQuery } from '@/store/records';
import type { ScreenProps } from '@/types/routes';

export function CategoryForm({ route }: ScreenProps<{ id?: string; kind?: 'expense' | 'income' } | undefined>) {
  const { id, kind = 'expense' } = route.params ?? {};
  const { t, lang } = useWords();
  const kinds = useKindOptions();
  const [save] = useSaveCategoryMutation();
  const tamil = lang === 'ta';
  const record = id ? ({ table: 'categories', id } as const) : skipToken;
  const builtIn = useRecordQuery(record).data?.createdAt === EPOCH;
  const unused = useDeleteEffectsQuery(record).data?.dependants.length === 0;

  return (
    <RecordForm
      table={categories}
      id={id}
      title={t(id ? 'money.editCategory' : 'money.newCategory')}
      initial={(row) => ({
        name: row?.name ?? '',
        nameEn: row?.nameEn ?? '',
        kind: row?.kind ?? kind,
        icon: row?.icon ?? 'pricetag',
      })}
      rules={() =>
        z.object({
          name: tamil ? typed.name() : typed.line(),
          nameEn: tamil ? typed.line() : typed.name(),
          kind: z.enum(MONEY_KINDS),
          icon: typed.picked(),
        })
      }
      onSave={(category) => save({ ...category, id }).unwrap()}
    >
      <TextInput name="name" label={t('money.nameTamil')} optional={!tamil} autoFocus={!id && tamil} />
      <TextInput name="nameEn" label={t('money.nameEnglish')} optional={tamil} autoFocus={!id && !tamil} />
      {(!id || (unused && !builtIn)) && <ChoiceInput name="kind" segments options={kinds} />}
      <FormField name="icon" label={t('money.icon')}>
        {({ value, set }) => (
          <Row wrap role="radiogroup">
            {CATEGORY_ICONS.map((icon, index) => (
              <Tap
                key={icon}
                role="radio"
                aria-checked={icon === value}
                aria-label={t('money.iconNumber', { number: index + 1 })}
                onPress={() => set(icon)}
              >
                <IconDisc icon={icon} size={TOUCH} tone={icon === value ? 'band' : 'plain'} />
              </Tap>
            ))}
          </Row>
        )}
      </FormField>
    </RecordForm>
  );
}
