import type { CareType } from '@licol/domain/care/careEvent';
import type { PractitionerForm } from '@licol/domain/care/forms';
import { TRADE_FOR, type Practitioner, type Trade } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import type { Batch, Records } from '../sync/records';

export function usualPractitioner(
  records: Records,
  horseId: string,
  type: CareType,
): Practitioner | undefined {
  const usual = records.get('usualPractitioners', usualPractitionerId(horseId, TRADE_FOR[type]));
  return records.get('practitioners', usual?.practitionerId);
}

export function setUsualPractitioner(
  batch: Batch,
  horseId: string,
  trade: Trade,
  practitionerId: string | null,
) {
  if (trade === 'other') return;
  batch.create('usualPractitioners', { horseId, trade, practitionerId }, usualPractitionerId(horseId, trade));
}

/** The usual practitioner of the first of these horses to have one. */
export const usualForHorses = (records: Records, horseIds: readonly string[], type: CareType) =>
  horseIds.map((horseId) => usualPractitioner(records, horseId, type)).find(Boolean);

interface PractitionerEdit {
  practitioner: Practitioner;
  changes: Partial<PractitionerForm>;
}

/** Booked visits take a new name, and past ones keep the name of their day. */
export function savePractitioner(
  batch: Batch,
  records: Records,
  form: PractitionerForm,
  edit?: PractitionerEdit,
) {
  const id = edit?.practitioner.id ?? batch.create('practitioners', form);
  if (edit) batch.update('practitioners', id, edit.changes);
  for (const event of records.where('careEvents', 'practitionerId', id)) {
    if (event.status === 'planned') batch.update('careEvents', event.id, { practitionerName: form.name });
  }
  if (edit && !edit.changes.trade && !edit.changes.usualFor) return;
  for (const { horseId, trade } of records.where('usualPractitioners', 'practitionerId', id)) {
    if (trade === edit?.practitioner.trade) setUsualPractitioner(batch, horseId, trade, null);
  }
  for (const horseId of form.usualFor) setUsualPractitioner(batch, horseId, form.trade, id);
}
