import { addToDay, daysBetween, type Day, type Period } from '../common/time';
import { careOfKind, dayOfEvent, type CareEvent, type CareKind, type Disease } from './careEvent';
import { doneCare } from './log';

const GESTATION_DAYS = 340;

const step = (key: string, kind: CareKind, after: Period, diseases: Disease[] = []) => ({
  key,
  care: { ...careOfKind(kind), diseases },
  after,
});

/** Common practice, which the owner and her vet are free to change. */
export const PREGNANCY_STEPS = [
  step('scan 1', 'scan', { days: 14 }),
  step('scan 2', 'scan', { days: 30 }),
  step('scan 3', 'scan', { days: 45 }),
  step('ehv 1', 'vaccination', { months: 5 }, ['ehv']),
  step('ehv 2', 'vaccination', { months: 7 }, ['ehv']),
  step('ehv 3', 'vaccination', { months: 9 }, ['ehv']),
  step('boosters', 'vaccination', { days: GESTATION_DAYS, weeks: -5 }, ['influenza', 'tetanus']),
  step('term', 'foaling', { days: GESTATION_DAYS }),
];

/** A step's event is found by the id that these give, so the keys must never change. */
export const stepIdParts = (coveringId: string, key: string) => ['pregnancy step', coveringId, key];

export interface Pregnancy {
  covering: CareEvent;
  coveredOn: Day;
  termOn: Day;
  /** The planned event whose day is the term. */
  foaling?: CareEvent;
  /** Until a scan has been done, she is only known to have been covered. */
  isConfirmed: boolean;
}

const isCovering = ({ subtype }: CareEvent) => subtype === 'covering';
const endsPregnancy = ({ subtype }: CareEvent) => subtype === 'found_empty' || subtype === 'foaling';

/** From a mare's last covering, unless she has since foaled or been found empty. */
export function pregnancyOf(mareEvents: readonly CareEvent[], zone: string): Pregnancy | undefined {
  const dayOf = (event: CareEvent) => dayOfEvent(event, zone);
  const done = doneCare(mareEvents.filter(({ subtype }) => subtype)).sort(
    (a, b) => daysBetween(dayOf(b), dayOf(a)) || Number(isCovering(a)) - Number(isCovering(b)),
  );
  const covering = done.findLast(isCovering);
  if (!covering) return undefined;
  const since = done.filter(
    (event, index) => index > done.indexOf(covering) || event.coveringId === covering.id,
  );
  if (since.some(endsPregnancy)) return undefined;

  const coveredOn = dayOf(covering);
  const foaling = plannedFor(covering.id, mareEvents).find(({ subtype }) => subtype === 'foaling');
  return {
    covering,
    coveredOn,
    termOn: foaling ? dayOf(foaling) : addToDay(coveredOn, { days: GESTATION_DAYS }),
    foaling,
    isConfirmed: since.some(({ subtype }) => subtype === 'scan'),
  };
}

export const plannedFor = (coveringId: string, mareEvents: readonly CareEvent[]) =>
  mareEvents.filter((event) => event.coveringId === coveringId && event.status === 'planned');

/** What a pregnancy that ends on `day` no longer needs. Earlier steps may have taken place, so they stay to be confirmed. */
export const withdrawnAfter = (
  day: Day,
  coveringId: string,
  mareEvents: readonly CareEvent[],
  zone: string,
) =>
  plannedFor(coveringId, mareEvents).filter(
    (event) => event.subtype === 'foaling' || dayOfEvent(event, zone) > day,
  );
