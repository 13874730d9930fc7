import { useState } from 'react';

import { AppText, Icon, PickSheet, Row, Tap, type ChoiceProps } from '@/components/ui';

/** In large text, one title that opens the list of sections stands in for their grid. */
export function SectionPicker<Value>({ title, options, value, onChange }: ChoiceProps<Value> & { title: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap testID="sections" onPress={() => setOpen(true)}>
        <Row>
          <AppText size="heading" color="onBand">
            {options.find((option) => option.value === value)?.label}
          </AppText>
          <Icon name="chevron-down" color="onBand" />
        </Row>
      </Tap>
      {open && (
        <PickSheet title={title} options={options} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
