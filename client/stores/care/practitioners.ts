import { careOfKind, type CareType } from '@licol/domain/care/careEvent';
import type { PractitionerForm, VisitForm } from '@licol/domain/care/forms';
import { TRADE_FOR, type Practitioner, type Trade } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import { fold } from '@licol/domain/common/text';
import type { InputOf } from '@licol/domain/records/collections';
import type { Core } from '../core';
import type { Batch, Records } from '../sync/records';
import { newSharedId, type Sources } from './sources';

export type BookSources = Sources & Pick<Core, 'accountId'>;

/** From the book, or else as the name and number that came with the horse, under an id that the book lacks. */
export function usualPractitioner(
  records: Records,
  horseId: string,
  type: CareType,
): Practitioner | undefined {
  const usual = records.get('usualPractitioners', usualPractitionerId(horseId, TRADE_FOR[type]));
  const known = records.get('practitioners', usual?.practitionerId);
  if (known || !usual?.name) return known;
  const { id, createdAt, trade, name, phone } = usual;
  return { id, createdAt, trade, name, phone, email: null, notes: null, placeId: null };
}

export function setUsualPractitioner(
  batch: Batch,
  horseId: string,
  trade: Trade,
  practitionerId: string | null,
  options?: { implied: true },
) {
  if (trade === 'other') return;
  batch.create(
    'usualPractitioners',
    { horseId, trade, practitionerId },
    usualPractitionerId(horseId, trade),
    options,
  );
}

/** The usual practitioner of the first of these horses to have one. */
export const usualForHorses = (records: Records, horseIds: readonly string[], type: CareType) =>
  horseIds.map((horseId) => usualPractitioner(records, horseId, type)).find(Boolean);

/** Two phones that add the same name make one practitioner. */
export function addPractitioner(
  batch: Batch,
  sources: BookSources,
  practitioner: InputOf<'practitioners'>,
  options?: { implied: true },
) {
  const id = newSharedId(sources, 'practitioners', String(sources.accountId), fold(practitioner.name));
  return batch.create('practitioners', practitioner, id, options);
}

function practitionerOf(batch: Batch, sources: BookSources, form: VisitForm, type: CareType) {
  const { records } = sources;
  const { practitionerId, practitionerName: name, horseIds } = form;
  if (name === null) return usualForHorses(records, horseIds, type);
  if (name === '') return undefined;
  const known =
    records.get('practitioners', practitionerId) ??
    records.list('practitioners').find((each) => fold(each.name) === fold(name));
  if (known) return known;
  return {
    id: addPractitioner(batch, sources, { name, trade: TRADE_FOR[type] }, { implied: true }),
    name,
    placeId: null,
  };
}

/** Who gives the form's care. A name that the book lacks joins it, and becomes the usual one of horses that have none. */
export function choosePractitioner(batch: Batch, sources: BookSources, form: VisitForm) {
  const { type } = careOfKind(form.kind);
  const { id = null, name = null, placeId = null } = practitionerOf(batch, sources, form, type) ?? {};
  for (const horseId of form.horseIds) {
    const mayChoose = batch.accessTo(horseId).can('usualPractitioners', 'create');
    if (id && mayChoose && !usualPractitioner(sources.records, horseId, type))
      setUsualPractitioner(batch, horseId, TRADE_FOR[type], id, { implied: true });
  }
  return { practitionerId: id, practitionerName: name, placeId };
}

interface PractitionerEdit {
  practitioner: Practitioner;
  changes: Partial<PractitionerForm>;
}

/** Booked visits take a new name, and past ones keep the name of their day. */
export function savePractitioner(
  batch: Batch,
  sources: BookSources,
  form: PractitionerForm,
  edit?: PractitionerEdit,
) {
  const { records } = sources;
  const id = edit?.practitioner.id ?? addPractitioner(batch, sources, form);
  if (edit) batch.update('practitioners', id, edit.changes);
  for (const event of records.where('careEvents', 'practitionerId', id)) {
    if (event.status === 'planned')
      batch.update('careEvents', event.id, { practitionerName: form.name }, { implied: true });
  }
  if (edit && !edit.changes.trade && !edit.changes.usualFor) return;
  for (const { horseId, trade } of records.where('usualPractitioners', 'practitionerId', id)) {
    const isStillUsual = trade === form.trade && form.usualFor.includes(horseId);
    if (trade === edit?.practitioner.trade && !isStillUsual)
      setUsualPractitioner(batch, horseId, trade, null);
  }
  for (const horseId of form.usualFor) setUsualPractitioner(batch, horseId, form.trade, id);
}
