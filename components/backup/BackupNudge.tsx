export function BackupNudge() {
  return null;
}
