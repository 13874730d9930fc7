export function NotificationKeeper() {
  return null;
}
