import { useNotifications } from '@/hooks/useNotifications';

export function NotificationKeeper() {
  useNotifications();
  return null;
}
