import { derivedId } from '@licol/domain/common/derivedId';
import { dayOf, toInstant } from '@licol/domain/common/time';
import { dosesOn, doseStatus, type DoseSlot } from '@licol/domain/health/doses';
import type { Treatment } from '@licol/domain/health/treatment';
import type { FieldsOf } from '@licol/domain/records/collections';
import { isEqual } from 'es-toolkit/predicate';
import type { Core } from '../core';
import type { Batch } from '../sync/records';

type Fields = FieldsOf<'treatments'>;

export function markDose(
  batch: Batch,
  { treatment, day, time }: DoseSlot,
  state: DoseSlot['state'],
  now: number,
) {
  const markedAt = state === 'open' ? null : toInstant(now);
  const id = derivedId('dose', treatment.id, day, time);
  batch.create('doses', { treatmentId: treatment.id, day, time, state, markedAt }, id);
}

export function createTreatments({ records, devices: { clock } }: Core) {
  const trackedFromNow = () => ({ trackedFrom: toInstant(clock.now()) });
  return {
    add: (fields: Fields) => records.create('treatments', { ...fields, ...trackedFromNow() }),
    change(id: string, changes: Partial<Fields>) {
      const hasNewTimes = changes.times && !isEqual(changes.times, records.get('treatments', id)?.times);
      return records.update('treatments', id, { ...changes, ...(hasNewTimes && trackedFromNow()) });
    },
    mark: (dose: DoseSlot, state: DoseSlot['state']) =>
      records.save((batch) => markDose(batch, dose, state, clock.now())),
    /** Makes today the last day, and skips what is left of it. */
    end: (treatment: Treatment) =>
      records.saveUndoable((batch) => {
        const today = dayOf(clock.now(), clock.zone());
        batch.update('treatments', treatment.id, { lastDay: today });
        for (const dose of dosesOn(treatment, today, records.where('doses', 'day', today))) {
          if (doseStatus(dose, clock.now(), clock.zone()) === 'later')
            markDose(batch, dose, 'skipped', clock.now());
        }
      }),
  };
}
