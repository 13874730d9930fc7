export function OwedCard() {
  return null;
}
