export function NotificationNotice() {
  return null;
}
