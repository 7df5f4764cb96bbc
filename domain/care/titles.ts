import { uniqBy } from 'es-toolkit/array';
import { fold } from '../common/text';
import { kindOf, type CareEvent, type CareKind } from './careEvent';
import { careFor, type Routine } from './routine';

const MOST_OFFERED = 60;

/** The names to offer for new care: those of the routines, then those that were last used. */
export function recentTitles(events: readonly CareEvent[], routines: readonly Routine[]) {
  const latest = new Map<string, CareEvent>();
  for (const event of events) {
    if (event.title && event.scheduledAt > (latest.get(event.title)?.scheduledAt ?? ''))
      latest.set(event.title, event);
  }
  const used = [...latest.values()].sort((a, b) => (a.scheduledAt < b.scheduledAt ? 1 : -1));
  const named = routines
    .filter(({ title, active }) => title && active)
    .map(({ kind, title }) => careFor(kind, title));
  const titles = [...named, ...used.slice(0, MOST_OFFERED)].map((care): { name: string; kind: CareKind } => ({
    name: care.title!,
    kind: kindOf(care),
  }));
  return uniqBy(titles, ({ name, kind }) => `${kind} ${fold(name)}`);
}
