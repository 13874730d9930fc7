export function NeedsALook() {
  return null;
}
