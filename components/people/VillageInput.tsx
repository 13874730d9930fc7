import { skipToken } from '@reduxjs/toolkit/query/react';
import { useField } from 'formik';

import { TextInput, type TextInputProps } from '@/components/form';
import { Chip, Row } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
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

export function VillageInput(input: Partial<TextInputProps>) {
  const { t } = useWords();
  const [, { value }, { setValue }] = useField<string>('village');
  return (
    <>
      <TextInput
        name="village"
        label={t('common.village')}
        icon="location-outline"
        autoCapitalize="words"
        optional
        {...input}
      />
      <VillageChips text={value} onPick={setValue} />
    </>
  );
}
