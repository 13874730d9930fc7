import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui';
import { PAGE_SIZE } from '@/constants/limits';
import { useWords } from '@/hooks/useWords';

interface SomeRowsProps<Item> {
  items: readonly Item[];
  first?: number;
  row(item: Item): ReactNode;
}

/** The start of a list that may be very long, and more of it on request. */
export function SomeRows<Item>({ items, first = 5, row }: SomeRowsProps<Item>) {
  const { t } = useWords();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{row(item)}</Fragment>
      ))}
      {items.length > shown && (
        <Button kind="text" label={t('common.showMore')} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
    </>
  );
}
