import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { containsText } from '@/rules/text';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Option } from './Chip';
import { EntryRow } from './EntryRow';
import { Icon } from './Icon';
import { Divider } from './Layout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/** A longer list gets a search box. */
const SHORT_LIST = 8;

export interface PickOption<Value> extends Option<Value> {
  detail?: string;
  /** More words that find it. */
  keywords?: string;
}

interface PickSheetProps<Value> {
  title: string;
  options: readonly PickOption<Value>[];
  value?: Value | null;
  onPick(value: Value): void;
  onClose(): void;
  footer?: ReactElement;
}

/** One choice from a list, in a sheet that closes when it is made. */
export function PickSheet<Value>({ title, options, value, onPick, onClose, footer }: PickSheetProps<Value>) {
  const long = options.length > SHORT_LIST;
  const row = (option: PickOption<Value>) => (
    <EntryRow
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      icon={option.icon}
      title={option.label}
      detail={option.detail}
      end={option.value === value && <Icon name="checkmark-circle" color="action" />}
      onPress={() => {
        onClose();
        onPick(option.value);
      }}
    />
  );
  return (
    <Sheet title={title} tall={long} onClose={onClose}>
      {long ? <Searchable options={options} row={row} /> : <Card rows>{options.map(row)}</Card>}
      {footer}
    </Sheet>
  );
}

function Searchable<Value>({
  options,
  row,
}: {
  options: readonly PickOption<Value>[];
  row(option: PickOption<Value>): ReactElement;
}) {
  const [query, setQuery] = useState('');
  const found = options.filter(({ label, detail = '', keywords = '' }) => containsText(query, label, detail, keywords));
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} />
      <SheetList items={found} keyOf={(option) => String(option.value)} row={row} />
    </>
  );
}

interface SheetListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  row(item: Item): ReactElement;
  /** Shown under the rows, in place of "nothing matches". */
  footer?: ReactElement | null;
  onEndReached?(): void;
}

/** The virtualised list of a tall sheet. */
export function SheetList<Item>({ items, keyOf, row, footer, onEndReached }: SheetListProps<Item>) {
  const { t } = useWords();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => row(item)}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        footer === undefined ? (
          <AppText centered color="soft">
            {t('common.noMatch')}
          </AppText>
        ) : null
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      style={styles.rows}
    />
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
