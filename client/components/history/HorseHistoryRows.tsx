export function HorseHistoryRows(_props: { horseId: string }) {
  return null;
}
