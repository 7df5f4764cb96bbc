export function HorseRides(_props: { horseId: string }) {
  return null;
}
