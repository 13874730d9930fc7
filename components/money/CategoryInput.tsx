import { useState } from 'react';

import { FormField } from '@/components/form';
import { Button, Chip, PickSheet, Row } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { MoneyKind } from '@/schema';

import { useCategoryOptions } from './options';

const IN_SIGHT = 6;

export function CategoryInput({ kind }: { kind: MoneyKind }) {
  const { t } = useWords();
  const go = useGo();
  const options = useCategoryOptions(kind);
  const [open, setOpen] = useState(false);

  function editCategories() {
    setOpen(false);
    go.to({ screen: 'Categories', params: { kind } });
  }

  return (
    <FormField name="categoryId" label={t(`money.why_${kind}`)}>
      {({ value, set }) => (
        <Row wrap>
          {options
            .filter((option, index) => index < IN_SIGHT || option.value === value)
            .map((option) => (
              <Chip
                key={option.value}
                icon={option.icon}
                label={option.label}
                chosen={option.value === value}
                onPress={() => set(option.value)}
              />
            ))}
          <Chip icon="ellipsis-horizontal" label={t('money.otherCategory')} onPress={() => setOpen(true)} />
          {open && (
            <PickSheet
              title={t('money.category')}
              options={options}
              value={value}
              onPick={set}
              onClose={() => setOpen(false)}
              footer={
                <Button kind="text" icon="create-outline" label={t('money.editCategories')} onPress={editCategories} />
              }
            />
          )}
        </Row>
      )}
    </FormField>
  );
}
