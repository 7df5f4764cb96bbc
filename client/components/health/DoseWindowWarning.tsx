export function DoseWindowWarning(_props: {
  horseId: string;
  day: string;
  diseases: readonly string[];
  eventId?: string;
}) {
  return null;
}
