import type { CareEvent } from '../care/careEvent';
import type { Horse } from '../care/horse';
import type { Practitioner } from '../care/practitioner';

export interface CareLog {
  horses: readonly Horse[];
  practitioners: readonly Practitioner[];
  careEvents: readonly CareEvent[];
}

export type Names = ReturnType<typeof namesIn>;

export function namesIn({ horses, practitioners }: Omit<CareLog, 'careEvents'>) {
  const names = new Map<string | null, string>(
    [...horses, ...practitioners].map(({ id, name }) => [id, name]),
  );
  return {
    horse: ({ horseId }: { horseId: string | null }) => names.get(horseId) ?? '',
    practitioner: (event: Pick<CareEvent, 'practitionerId' | 'practitionerName'>) =>
      event.practitionerName ?? names.get(event.practitionerId) ?? null,
  };
}
