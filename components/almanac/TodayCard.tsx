export function TodayCard() {
  return null;
}
