import { useState } from 'react';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

import { Card } from './Card';
import { EntryRow } from './EntryRow';
import { RoundButton } from './RoundButton';
import { Sheet } from './Sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): unknown;
}

interface MenuProps {
  title?: string;
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function MenuSheet({ title, actions, onClose }: MenuProps & { onClose(): void }) {
  const { t } = useWords();
  return (
    <Sheet title={title || t('common.more')} onClose={onClose}>
      <Card rows>
        {actions.map(
          (action) =>
            action && (
              <EntryRow
                key={action.label}
                icon={action.icon}
                tone={action.tone}
                title={action.label}
                end={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </Card>
    </Sheet>
  );
}

/** The header's ⋮ and the sheet of actions behind it. */
export function MenuButton(menu: MenuProps) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="ellipsis-vertical" label={t('common.more')} onPress={() => setOpen(true)} />
      {open && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
