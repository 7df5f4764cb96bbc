export function YardHistoryRows(_props: object) {
  return null;
}
