import { MINUTE } from '../common/time';
import type { LivePosition, LiveView } from './live';

/** The view after one more position, as the server would give it. A position may come twice, or late. */
export function withPosition(view: LiveView, { now, ...position }: LivePosition & { now: string }): LiveView {
  const { lat, lng, at } = position;
  const index = view.trail.findLastIndex((each) => each.at <= at);
  const isKnown = view.trail[index]?.at === at;
  const trail = isKnown
    ? view.trail
    : [...view.trail.slice(0, index + 1), position, ...view.trail.slice(index + 1)];
  if (view.lastAt && at < view.lastAt) return { ...view, now, trail };
  return { ...view, now, trail, lastLat: lat, lastLng: lng, lastAt: at < now ? at : now };
}

export const minutesSince = (instant: string, now: number) =>
  Math.max(0, Math.floor((now - Date.parse(instant)) / MINUTE));
