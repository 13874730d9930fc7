import { BackupNudge } from '@/components/backup/BackupNudge';
import { RepairNotice } from '@/components/backup/RepairNotice';
import { UpkeepNotices } from '@/components/backup/UpkeepNotices';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { NeedsALook } from '@/components/sync/NeedsALook';
import { UpdateNotice } from '@/components/sync/UpdateNotice';
import { NoticeFold } from '@/components/ui';

export function HomeNotices() {
  return (
    <NoticeFold>
      <UpkeepNotices />
      <RepairNotice />
      <NeedsALook />
      <BackupNudge />
      <NotificationNotice />
      <UpdateNotice />
    </NoticeFold>
  );
}
