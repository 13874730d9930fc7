import { useState } from 'react';

import { PersonField } from '@/components/people/PersonField';
import { Button, Chips, Labelled, PickField, PickSheet, Segments, Sheet } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { TransactionFilter } from '@/services/money/filter';
import { useCurrenciesUsedQuery } from '@/store/money';

import { useAccountOptions, useCategoryOptions, useKindOptions } from './options';
import { SpanSegments } from './PeriodControls';

interface FilterSheetProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps) {
  const { t } = useWords();
  const kinds = useKindOptions();
  const categories = useCategoryOptions(filter.kind);
  const accounts = useAccountOptions();
  const currencies = (useCurrenciesUsedQuery().data ?? []).map((code) => ({ value: code, label: code }));
  const all = { value: undefined, label: t('common.all') };
  const [picking, setPicking] = useState(false);
  const set = (changes: Partial<TransactionFilter>) => onChange({ ...filter, ...changes });

  return (
    <>
      <Sheet title={t('money.filter')} onClose={onClose}>
        <Labelled label={t('money.span')}>
          <SpanSegments value={filter.period} onChange={(period) => set({ period })} />
        </Labelled>
        <Labelled label={t('money.kind')}>
          <Segments
            options={[all, ...kinds]}
            value={filter.kind}
            onChange={(kind) => set({ kind, categoryId: undefined })}
          />
        </Labelled>
        <Labelled label={t('money.category')}>
          <PickField
            label={t('money.category')}
            icon="pricetag-outline"
            text={categories.find(({ value }) => value === filter.categoryId)?.label}
            onPress={() => setPicking(true)}
            onClear={() => set({ categoryId: undefined })}
          />
        </Labelled>
        <Labelled label={t('common.person')}>
          <PersonField
            label={t('common.person')}
            optional
            knownOnly
            value={filter.personId ?? ''}
            onChange={(id) => set({ personId: id || undefined })}
          />
        </Labelled>
        {accounts.length > 0 && (
          <Labelled label={t('common.account')}>
            <Chips options={[all, ...accounts]} value={filter.account} onChange={(account) => set({ account })} />
          </Labelled>
        )}
        {currencies.length > 1 && (
          <Labelled label={t('common.currency')}>
            <Chips options={[all, ...currencies]} value={filter.currency} onChange={(currency) => set({ currency })} />
          </Labelled>
        )}
        <Button label={t('common.ok')} onPress={onClose} />
      </Sheet>
      {picking && (
        <PickSheet
          title={t('money.category')}
          options={categories}
          value={filter.categoryId}
          onPick={(categoryId) => set({ categoryId })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
