import { BackupNudge } from '@/components/backup/BackupNudge';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { NeedsALook } from '@/components/sync/NeedsALook';
import { UpdateNotice } from '@/components/sync/UpdateNotice';
import { NoticeFold } from '@/components/ui';

export function HomeNotices() {
  return (
    <NoticeFold>
      <NeedsALook />
      <BackupNudge />
      <NotificationNotice />
      <UpdateNotice />
    </NoticeFold>
  );
}
