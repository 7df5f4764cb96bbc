import { z } from 'zod';
import { decimal, id, instant, optional, outOfRange, text } from '../common/fields';

export const MEASUREMENT_KINDS = ['weight', 'temperature', 'egg_count'] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

type Range = readonly [low: number, high: number];

/** In kg, °C and eggs a gram. `possible` catches a slip of the thumb; the chart draws `usual`, by at least `step`. */
export const SCALES: Record<MeasurementKind, { step: number; possible: Range; usual?: Range }> = {
  weight: { step: 5, possible: [10, 1600] },
  temperature: { step: 0.1, possible: [30, 45], usual: [37.2, 38.5] },
  egg_count: { step: 1, possible: [0, 20_000], usual: [0, 200] },
};

export const measurementSchema = z.object({
  horseId: id,
  kind: z.enum(MEASUREMENT_KINDS),
  takenAt: instant,
  value: decimal(0, Infinity),
  notes: optional(text(1, 500)),
});

export type Measurement = z.output<typeof measurementSchema> & { id: string };
type Reading = Pick<Measurement, 'kind' | 'value'>;

const sideOf = (value: number, [low, high]: Range) => (value < low ? 'below' : value > high ? 'above' : null);

export function checkMeasurement({ kind, value }: Reading) {
  const { possible } = SCALES[kind];
  return sideOf(value, possible) ? { value: outOfRange(...possible) } : undefined;
}

export function outsideUsual({ kind, value }: Reading) {
  const { usual } = SCALES[kind];
  return usual ? sideOf(value, usual) : null;
}

/** Newest first. */
export const seriesOf = (measurements: readonly Measurement[], kind: MeasurementKind) =>
  measurements.filter((each) => each.kind === kind).sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1));
