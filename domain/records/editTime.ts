import { clamp } from 'es-toolkit/math';
import { SECOND } from '../common/time';

/** A smaller gap between two clocks may be only the time that a request took. */
const SAME_CLOCK = 20 * SECOND;

/** What the two clocks read when the phone last heard from the server. */
export interface Contact {
  phoneTime: number;
  serverTime: number;
}

/** When an edit was made, by the phone's own clock. */
export interface Made {
  at: number;
  lastContact?: Contact;
}

const skewAt = ({ phoneTime, serverTime }: Contact) => serverTime - phoneTime;

/** The edit's time on the server's clock, if the phone's has not been set since `contact`. */
export function correctedTime({ at, lastContact }: Made, contact = lastContact): number {
  const skew = contact ? skewAt(contact) : 0;
  return Math.abs(skew) < SAME_CLOCK ? at : at + skew;
}

/** When an edit was really made, whatever the phone's clock said. */
export function trueTime(made: Made, arrival: Contact): number {
  const { lastContact = arrival } = made;
  const [from, to] = [lastContact.serverTime, arrival.serverTime];
  if (Math.abs(skewAt(arrival) - skewAt(lastContact)) < SAME_CLOCK)
    return clamp(correctedTime(made, lastContact), made.lastContact ? from : 0, to);

  // The clock was set while the phone was away, before or after the edit. Mostly only one of these fits.
  const fitting = [arrival, lastContact]
    .map((contact) => correctedTime(made, contact))
    .find((time) => time >= from - SAME_CLOCK && time <= to + SAME_CLOCK);
  const share = (made.at - lastContact.phoneTime) / (arrival.phoneTime - lastContact.phoneTime || 1);
  return Math.round(clamp(fitting ?? from + share * (to - from), from, to));
}
