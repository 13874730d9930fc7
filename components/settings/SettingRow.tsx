import { useState } from 'react';

import { AppText, EntryRow, Icon, PickSheet, Row, type ChoiceProps, type EntryRowProps } from '@/components/ui';

type RowProps = Pick<EntryRowProps, 'icon' | 'title'>;

/** A setting's name, with what it is set to at the end. */
export function SettingRow({ text, ...row }: RowProps & { text?: string; onPress(): void }) {
  const end = (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <AppText size="label" color="soft">
        {text}
      </AppText>
      <Icon name="chevron-forward" size={20} color="soft" />
    </Row>
  );
  return <EntryRow {...row} end={end} />;
}

export function ChoiceRow<Value>({ options, value, onChange, ...row }: RowProps & ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        {...row}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet title={row.title} options={options} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
