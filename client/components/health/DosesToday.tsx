export function DosesToday(_props: { horseId?: string }) {
  return null;
}
