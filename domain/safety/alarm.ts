import { minBy } from 'es-toolkit/array';
import { SECOND } from '../common/time';
import type { AlertAnswer, AlertKind } from './alert';
import type { PlannedRoute } from './backBy';
import type { EmergencyContact } from './contact';
import { contactStatus, wasReached, type ComposerState, type ContactStatus } from './notice';

/** Time for a cancellation to get through, before the rider is told that it has not. */
const CANCEL_QUIETLY_WITHIN = 3 * SECOND;

/** An alert as the rider's phone knows it. Every card, link, notification and status is derived from these. */
export interface Alarm {
  id: string;
  kind: AlertKind;
  phase: 'countdown' | 'raised' | 'cancelled';
  /** When the contacts are told. Like every number of milliseconds here, it is by the phone's clock. */
  deadline: number;
  /** The deadline that the server is known to hold. */
  heldDeadline?: number;
  /** Known once the server has raised it. An alert that has yet to leave the phone does not expire. */
  expiresAt?: number;
  revision?: number;
  route?: PlannedRoute | null;
  /** When the rider fell, or was at this position. */
  detectedAt: string;
  lat: number | null;
  lng: number | null;
  sessionId: string;
  token: string;
  url: string;
  /** The SMS of this phase: the alert, or its all-clear. Null when none is called for. */
  composer: ComposerState | null;
  /** The numbers for which the alert's SMS was opened. */
  textedTo: string[];
  /** The last that the server said of it. */
  answer: AlertAnswer | null;
  /** A card covers the app, and a bar stays at its foot. */
  display: 'card' | 'bar' | 'none';
  /** When its card comes up by itself. */
  showAt?: number;
}

export type Stage = 'pending' | 'standing' | 'cancelling' | 'cleared' | 'withdrawn';

/** `cleared` had gone out and is followed by an all-clear. `withdrawn` reached nobody. */
export function stageOf({ phase, answer, textedTo }: Alarm): Stage {
  if (phase !== 'cancelled') return phase === 'countdown' ? 'pending' : 'standing';
  if (answer?.state !== 'cancelled') return 'cancelling';
  return answer.raisedAt || textedTo.length > 0 ? 'cleared' : 'withdrawn';
}

export const isStanding = (alarm: Alarm) => stageOf(alarm) === 'standing';
export const needsPositions = ({ phase }: Alarm) => phase !== 'cancelled';
/** Contacts have this link, or will within seconds, so it must neither end nor be replaced. */
export const holdsLink = (alarm: Alarm) =>
  isStanding(alarm) || (alarm.kind === 'fall' && needsPositions(alarm));

export const raised = (alarm: Alarm, now: number): Alarm => ({
  ...alarm,
  phase: 'raised',
  deadline: Math.min(alarm.deadline, now),
  composer: alarm.kind === 'fall' ? 'waiting' : null,
  display: 'card',
  showAt: undefined,
});

/** One cancelled `quietly` shows nothing unless the server turns out not to have heard. */
export const cancelled = (alarm: Alarm, now: number, { quietly = false } = {}): Alarm => ({
  ...alarm,
  phase: 'cancelled',
  composer: alarm.textedTo.length > 0 && !quietly ? 'waiting' : null,
  display: quietly ? 'none' : 'card',
  showAt: quietly ? now + CANCEL_QUIETLY_WITHIN : undefined,
});

export function withAnswer(known: Alarm, answer: AlertAnswer, now: number): Alarm {
  const wasOvertaken = known.answer?.state === 'cancelled' && answer.state !== 'cancelled';
  if (wasOvertaken) return known;
  const alarm = answer.raisedAt && known.phase === 'countdown' ? raised(known, now) : known;
  // The rider must learn that their contacts were told, however long ago they put the card away.
  const isNews = !!answer.raisedAt && !known.answer?.raisedAt;
  return {
    ...alarm,
    answer,
    phase: answer.state === 'cancelled' ? 'cancelled' : alarm.phase,
    display: isNews ? 'card' : alarm.display,
    expiresAt: answer.standsUntil ? now + Date.parse(answer.standsUntil) - Date.parse(answer.now) : undefined,
  };
}

export const isOver = (alarm: Alarm, now: number) =>
  isStanding(alarm)
    ? now >= (alarm.expiresAt ?? Infinity)
    : alarm.answer?.state === 'cancelled' && alarm.display !== 'card';

/** The next moment at which time alone changes it. */
export const nextChangeAt = ({ phase, deadline, expiresAt, showAt }: Alarm) =>
  Math.min(
    showAt ?? Infinity,
    { countdown: deadline, raised: expiresAt, cancelled: null }[phase] ?? Infinity,
  );

const URGENCY = ['fall pending', 'fall standing', 'late standing', 'late pending'];

/** Of equals, the newest. */
export const mostUrgent = (alarms: readonly Alarm[]) =>
  minBy([...alarms].reverse(), (alarm) => {
    const rank = URGENCY.indexOf(`${alarm.kind} ${stageOf(alarm)}`);
    return rank < 0 ? URGENCY.length : rank;
  }) ?? null;

/** Who has got the alert or, once it is cancelled, its all-clear. A status belongs to a number, not to a card. */
export function recipientsOf(alarm: Alarm, contacts: readonly EmergencyContact[]) {
  const { phase, answer, composer, textedTo } = alarm;
  const isCancelled = phase === 'cancelled';
  const isSettled = !!answer && (isCancelled ? answer.state === 'cancelled' : answer.state !== 'countdown');
  const sentTo = isSettled ? answer[isCancelled ? 'allClearTo' : 'sentTo'] : null;

  return contacts.flatMap(
    ({ id, name, phoneE164 }): { id: string; name: string; status: ContactStatus }[] => {
      const isLinked =
        answer?.numbers[id] === phoneE164 && answer.sentTo.some(({ contactId }) => contactId === id);
      const isTexted = textedTo.includes(phoneE164);
      if (!isLinked && !isTexted && (isCancelled || alarm.kind === 'late')) return [];
      const sms = composer === 'opened' && !isTexted ? 'failed' : (composer ?? 'failed');
      const status = contactStatus(id, sentTo && (isLinked ? sentTo : []), sms);
      return [{ id, name, status: status === 'failed' && isLinked && answer.dueAt ? 'retrying' : status }];
    },
  );
}

export function headlineOf(alarm: Alarm, contacts: readonly EmergencyContact[]) {
  if (alarm.phase === 'cancelled') return stageOf(alarm) === 'cancelling' ? 'cancelling' : 'cancelled';
  if (!alarm.answer || alarm.answer.state === 'countdown') return 'unsent';
  const recipients = recipientsOf(alarm, contacts);
  const reached = recipients.filter(({ status }) => wasReached(status)).length;
  if (reached === 0) return 'failed';
  return reached === recipients.length ? 'sent' : 'partlySent';
}
