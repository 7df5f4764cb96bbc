import { groupBy, sortBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import type { CareEvent } from '../care/careEvent';
import { doneCare } from '../care/log';
import { decimal, id, instant, optional, outOfRange, text } from '../common/fields';
import { fold } from '../common/text';
import { REQUIRED, type FieldMessages } from '../common/validation';

/** Those with a unit of ours. Any other reading is `other`, under the owner's own name and unit. */
export const MEASUREMENT_KINDS = ['weight', 'temperature', 'egg_count'] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number] | 'other';

type Range = readonly [low: number, high: number];

/** In kg, °C and eggs a gram. `possible` catches a slip of the thumb; the chart draws `usual`, by at least `step`. */
export const SCALES: Record<MeasurementKind, { step: number; possible: Range; usual?: Range }> = {
  weight: { step: 5, possible: [10, 1600] },
  temperature: { step: 0.1, possible: [30, 45], usual: [37.2, 38.5] },
  egg_count: { step: 1, possible: [0, 20_000], usual: [0, 200] },
  other: { step: 0.1, possible: [0, 100_000_000] },
};

export const measurementSchema = z.object({
  horseId: id,
  episodeId: optional(id),
  kind: z.enum([...MEASUREMENT_KINDS, 'other']),
  name: optional(text(1, 40)),
  unit: optional(text(1, 20)),
  takenAt: instant,
  value: decimal(0, Infinity),
  notes: optional(text(1, 500)),
});

export type Measurement = z.output<typeof measurementSchema> & {
  id: string;
  /** Set when it is the result of an egg count that was logged as care. */
  careEventId?: string;
};
/** What a reading is of. */
export type Measure = Pick<Measurement, 'kind'> & Partial<Pick<Measurement, 'name' | 'unit'>>;
export type Reading = Measure & Pick<Measurement, 'value'>;

const sideOf = (value: number, [low, high]: Range) => (value < low ? 'below' : value > high ? 'above' : null);

export function checkMeasurement({ kind, name, value }: Reading): FieldMessages | undefined {
  const { possible } = SCALES[kind];
  if (kind === 'other' && !name) return { name: REQUIRED };
  return sideOf(value, possible) ? { value: outOfRange(...possible) } : undefined;
}

export function outsideUsual({ kind, value }: Reading) {
  const { usual } = SCALES[kind];
  return usual ? sideOf(value, usual) : null;
}

/** The readings, with the results of egg counts that were logged as care. */
export const readingsOf = (
  measurements: readonly Measurement[],
  events: readonly CareEvent[],
): Measurement[] => [
  ...measurements,
  ...doneCare(events.filter(({ eggsPerGram }) => eggsPerGram !== null)).map((event) => ({
    ...pick(event, ['id', 'horseId', 'episodeId', 'notes']),
    careEventId: event.id,
    kind: 'egg_count' as const,
    name: null,
    unit: null,
    takenAt: event.scheduledAt,
    value: event.eggsPerGram!,
  })),
];

/** "ACTH" and "acth" share a chart. Two units never do. */
export const seriesKey = ({ kind, name, unit }: Measure): string =>
  kind === 'other' ? `${fold(name ?? '')}/${fold(unit ?? '')}` : kind;

const newestFirst = (a: Measurement, b: Measurement) => (a.takenAt < b.takenAt ? 1 : -1);

/** Newest first. */
export const seriesOf = (measurements: readonly Measurement[], key: string) =>
  measurements.filter((each) => seriesKey(each) === key).sort(newestFirst);

/** Our kinds, then the owner's by name. Each is newest first, and none is empty. */
export const allSeriesOf = (measurements: readonly Measurement[]): Measurement[][] =>
  sortBy(Object.entries(groupBy(measurements, seriesKey)), [
    ([, [first]]) => Object.keys(SCALES).indexOf(first!.kind),
    ([key]) => key,
  ]).map(([, series]) => series.sort(newestFirst));
