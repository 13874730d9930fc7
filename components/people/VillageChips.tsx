import { skipToken } from '@reduxjs/toolkit/query/react';

import { Chip, Row } from '@/components/ui';
import { tidyLine } from '@/rules/text';
import { useVillagesQuery } from '@/store/people';

/** Known villages that complete what is being typed. */
export function VillageChips({ text, onPick }: { text: string; onPick(village: string): void }) {
  const typed = tidyLine(text);
  const { data: villages = [] } = useVillagesQuery(typed || skipToken);
  if (!typed || villages.length === 0 || villages.includes(typed)) return null;
  return (
    <Row wrap>
      {villages.map((village) => (
        <Chip key={village} icon="location-outline" label={village} onPress={() => onPick(village)} />
      ))}
    </Row>
  );
}
