export function WagesDueCard() {
  return null;
}
