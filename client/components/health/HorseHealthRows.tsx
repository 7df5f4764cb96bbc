export function HorseHealthRows(_props: { horseId: string }) {
  return null;
}
