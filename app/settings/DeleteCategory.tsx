import { useState } from 'react';
import { z } from 'zod';

import { FormScreen, PickInput } from '@/components/form';
import { useCategoryOptions } from '@/components/money/options';
import { counted } from '@/components/records/DeleteEffectsList';
import { AppText, Card, RecordPage } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import type { CategoryCard } from '@/services/money/categories';
import { useCategoriesQuery } from '@/store/money';
import { useDeleteCategoryMutation, useDeleteEffectsQuery } from '@/store/records';
import type { ScreenProps } from '@/types/routes';

/** Deletes a category that is in use, and asks where its entries go. */
export function DeleteCategory({ route }: ScreenProps<{ id: string }>) {
  const { t } = useWords();
  const query = useCategoriesQuery();
  // The form outlives the category.
  const [category, setCategory] = useState<CategoryCard | null>();
  if (category === undefined && query.data) setCategory(query.data.find(({ id }) => id === route.params.id) ?? null);
  return (
    <RecordPage title={t('settings.deleteCategory')} query={{ ...query, data: category }}>
      {(found) => <MoveForm {...found} />}
    </RecordPage>
  );
}

function MoveForm({ id, kind, title }: CategoryCard) {
  const { t, say } = useWords();
  const others = useCategoryOptions(kind).filter(({ value }) => value !== id);
  const { data: effects } = useDeleteEffectsQuery({ table: 'categories', id });
  const [remove] = useDeleteCategoryMutation();
  return (
    <FormScreen
      title={t('settings.deleteCategory')}
      initial={{ moveToId: '' }}
      rules={() => z.object({ moveToId: typed.picked() })}
      onSave={({ moveToId }) => remove({ id, moveToId }).unwrap()}
      saveLabel={t('settings.moveAndDelete')}
      savedMessage={t('common.deleted')}
    >
      <Card>
        <AppText size="heading">{say(title)}</AppText>
        <AppText color="soft">{say(effects?.dependants.filter(({ owned }) => !owned).map(counted))}</AppText>
      </Card>
      <AppText>{t('settings.moveHint')}</AppText>
      <PickInput name="moveToId" label={t('settings.moveTo')} icon="pricetag-outline" options={others} />
    </FormScreen>
  );
}
