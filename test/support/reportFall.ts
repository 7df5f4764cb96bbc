import { randomUUID } from 'node:crypto';
import { YARD } from './rides';

/** A fall whose countdown has already run out. */
export const reportFall = (rider, now = Date.now()) =>
  rider.put(`/api/fall-alerts/${randomUUID()}`, {
    ...YARD,
    detectedAt: new Date(now).toISOString(),
    state: 'countdown',
    secondsLeft: 0,
    zone: 'Europe/Paris',
  });
