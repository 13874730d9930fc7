import { MenuButton, type MenuAction } from '@/components/ui';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { photoColumnFor } from '@/rules/photos';
import type { RecordRef } from '@/schema';
import type { Link } from '@/types/routes';

interface RecordMenuProps {
  record: RecordRef;
  /** The record's form. */
  edit?: Link;
  actions?: readonly (MenuAction | false | null | undefined)[];
  /** By default the screen is left. */
  onDeleted?(): void;
}

/** The ⋮ of any record: edit, a photo, the area's own actions, a linked reminder, and delete. */
export function RecordMenu({ record, edit, actions = [], onDeleted }: RecordMenuProps) {
  const { t } = useWords();
  const go = useGo();
  const deleteRecord = useDeleteRecord();
  return (
    <MenuButton
      actions={[
        edit && { icon: 'create', label: t('common.edit'), onPress: () => go.to(edit) },
        !!photoColumnFor(record.table) && {
          icon: 'camera',
          label: t('photos.add'),
          onPress: () => go.to({ screen: 'AddPhoto', params: record }),
        },
        ...actions,
        record.table !== 'reminders' && {
          icon: 'alarm',
          label: t('common.remindMe'),
          onPress: () => go.to({ screen: 'ReminderForm', params: { linkType: record.table, linkId: record.id } }),
        },
        {
          icon: 'trash',
          tone: 'danger',
          label: t('common.delete'),
          onPress: async () => (await deleteRecord(record)) && (onDeleted ?? go.back)(),
        },
      ]}
    />
  );
}
