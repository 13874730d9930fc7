import { useState } from 'react';

import { useKindOptions } from '@/components/money/options';
import { ListButtons } from '@/components/records/ListButtons';
import { EmptyList, EntryRow, ListPage, Segments } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { MoneyKind } from '@/schema';
import { useCategoriesQuery } from '@/store/money';
import type { ScreenProps } from '@/types/routes';

export function Categories({ route }: ScreenProps<{ kind?: MoneyKind } | undefined>) {
  const { t, say } = useWords();
  const go = useGo();
  const [kind, setKind] = useState(route.params?.kind ?? 'expense');
  const query = useCategoriesQuery();
  const add = { label: t('money.newCategory'), onPress: () => go.to({ screen: 'CategoryForm', params: { kind } }) };

  return (
    <ListPage
      title={t('money.categories')}
      actions={<ListButtons table="categories" add={add} />}
      query={{ ...query, data: query.data?.filter((category) => category.kind === kind) }}
      row={({ id, icon, title }) => (
        <EntryRow icon={icon} title={say(title)} onPress={() => go.to({ screen: 'CategoryForm', params: { id } })} />
      )}
      empty={
        <EmptyList icon="pricetags" title={t('money.noCategories')} hint={t('money.noCategoriesHint')} action={add} />
      }
    >
      <Segments options={useKindOptions()} value={kind} onChange={setKind} />
    </ListPage>
  );
}
