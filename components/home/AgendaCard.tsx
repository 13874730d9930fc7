import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { AgendaItem } from '@/types/feeds';

const MORE = 20;

interface AgendaCardProps {
  items: AgendaItem[];
  row: ComponentType<{ item: AgendaItem }>;
  atFirst: number;
  testID: string;
  /** A button beside "Show more". */
  link?: ReactNode;
}

export function AgendaCard({ items, row: ItemRow, atFirst, testID, link }: AgendaCardProps) {
  const { t } = useWords();
  const [count, setCount] = useState(atFirst);
  const hidden = items.length - count;
  const more = t('home.more', { number: hidden });
  return (
    <Card rows testID={testID}>
      {items.slice(0, count).map((item) => (
        <ItemRow key={item.id + item.date} item={item} />
      ))}
      {(hidden > 0 || link) && (
        <Row wrap gap="none" style={styles.buttons}>
          {hidden > 0 && (
            <Button small kind="text" icon="chevron-down" label={more} onPress={() => setCount(count + MORE)} />
          )}
          {link}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'space-evenly' } });
