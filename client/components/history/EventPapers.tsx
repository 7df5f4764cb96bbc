export function EventPapers(_props: { eventId: string; horseId: string }) {
  return null;
}
