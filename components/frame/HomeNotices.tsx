import { BackupNudge } from '@/components/backup/BackupNudge';
import { RepairNotice } from '@/components/backup/RepairNotice';
import { UpkeepNotices } from '@/components/backup/UpkeepNotices';
import { NotificationNotice } from '@/components/planner/NotificationNotice';
import { ConflictsNotice } from '@/components/sync/ConflictsNotice';
import { NeedsALook } from '@/components/sync/NeedsALook';
import { TwinsNotice } from '@/components/sync/TwinsNotice';
import { UpdateNotice } from '@/components/sync/UpdateNotice';
import { NoticeFold } from '@/components/ui';

/** Records are at risk, or a figure may be wrong: these head Home, and are never folded. */
export function UrgentNotices() {
  return (
    <>
      <UpkeepNotices />
      <RepairNotice />
      <TwinsNotice />
    </>
  );
}

export function HomeNotices() {
  return (
    <NoticeFold>
      <ConflictsNotice />
      <NeedsALook />
      <BackupNudge />
      <NotificationNotice />
      <UpdateNotice />
    </NoticeFold>
  );
}
