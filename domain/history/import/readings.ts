import { checkMeasurement, measurementSchema, type MeasurementKind } from '../measurement';
import { parsed, refuse } from './cellFault';
import type { Cells } from './columns';
import type { RowSubject } from './subjects';

const FIGURE_WITH_UNIT = /^(\d[\d\s]{0,15}(?:[.,]\d+)?)\s?([^\d\s.,].{0,19})?$/;
const FIGURES: Record<MeasurementKind, RegExp> = {
  weight: /(?:^|\s)(\d{2,4}(?:[.,]\d)?)\s*(?:kg|$)/i,
  temperature: /\b([34]\d(?:[.,]\d\d?)?)\s*(?:°|$)/,
  egg_count: /(?<![<>]\s?|[\d.,])(\d{1,2}\s\d{3}|\d{1,5})\s*(?:opg|epg|[oœ]e?ufs|eggs)/i,
  other: /^(\d.{0,30})$/,
};

export function readingOf(
  horseId: string,
  kind: MeasurementKind,
  cells: Cells,
  typed: string,
  takenAt: string,
  subject?: RowSubject,
) {
  const column = (kind === 'weight' || kind === 'temperature') && cells[kind] ? kind : 'value';
  const [, value = typed, unit] = FIGURE_WITH_UNIT.exec(typed) ?? [];
  const fields = parsed(measurementSchema, {
    horseId,
    kind,
    value: parsed(measurementSchema.shape.value, value, column),
    takenAt,
    notes: subject?.notes === typed ? null : subject?.notes,
    ...(kind === 'other' && { name: subject?.title ?? subject?.words, unit: cells.unit || unit }),
  });
  const [fault] = Object.values(checkMeasurement(fields) ?? {});
  return fault ? refuse(column, fault) : fields;
}

/** A reading's figure may be in a column of its own, among the words, or where a cost would be. */
export function figureOf(kind: MeasurementKind, cells: Cells, words: string) {
  const own = ((kind === 'weight' || kind === 'temperature') && cells[kind]) || cells.value;
  const mentioned = [words, cells.title, cells.notes]
    .map((text) => FIGURES[kind].exec(text)?.[1])
    .find(Boolean);
  if (own || mentioned) return { typed: own || mentioned!, isCost: false };
  const isFigure = kind === 'weight' ? /kg|^\d{3}/i.test(cells.cost) : kind === 'temperature';
  const typed = isFigure && FIGURES[kind].exec(cells.cost)?.[1];
  return typed ? { typed, isCost: true } : null;
}

export function eggCountIn(cells: Cells, mentions: string[]) {
  const typed = cells.value || FIGURES.egg_count.exec(mentions.join('; '))?.[1];
  return typed && (FIGURE_WITH_UNIT.exec(typed)?.[1] ?? typed);
}
