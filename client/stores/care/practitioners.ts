import { careOfKind, type CareType } from '@licol/domain/care/careEvent';
import type { PractitionerForm, VisitForm } from '@licol/domain/care/forms';
import { isKept } from '@licol/domain/care/horse';
import { TRADE_FOR, type Practitioner, type Trade } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import { numberToDial } from '@licol/domain/common/phone';
import { fold } from '@licol/domain/common/text';
import type { InputOf } from '@licol/domain/records/collections';
import { groupBy } from 'es-toolkit/array';
import { byName } from '../../utils/byName';
import type { Core } from '../core';
import type { Batch, Records } from '../sync/records';
import { newSharedId, type Sources } from './sources';

export type BookSources = Sources & Pick<Core, 'accountId'>;

const usualRecord = (records: Records, horseId: string, trade: Trade) =>
  records.where('usualPractitioners', 'horseId', horseId).find((usual) => usual.trade === trade);

/** From the book, or else as the name and number that came with the horse, under an id that the book lacks. */
export function usualPractitioner(
  records: Records,
  horseId: string,
  type: CareType,
): Practitioner | undefined {
  const usual = usualRecord(records, horseId, TRADE_FOR[type]);
  const known = records.get('practitioners', usual?.practitionerId);
  if (known || !usual?.name) return known;
  const { id, createdAt, trade, name, phone } = usual;
  return { id, createdAt, trade, name, phone, email: null, notes: null, placeId: null };
}

export function setUsualPractitioner(
  batch: Batch,
  records: Records,
  horseId: string,
  trade: Trade,
  practitionerId: string | null,
  options?: { implied: true },
) {
  if (trade === 'other') return;
  batch.create(
    'usualPractitioners',
    { horseId, trade, practitionerId },
    usualRecord(records, horseId, trade)?.id ?? usualPractitionerId(horseId, trade),
    options,
  );
}

/** The usual practitioner of the first of these horses to have one. */
export const usualForHorses = (records: Records, horseIds: readonly string[], type: CareType) =>
  horseIds.map((horseId) => usualPractitioner(records, horseId, type)).find(Boolean);

/** The usual vets of the horses that the rider looks after. Those of the book stand in while one of them has none. */
export function vetsToCall({ records, devices }: Sources) {
  const horses = byName(records.list('horses')).filter(
    (horse) => isKept(horse) && records.accessTo(horse.id).has('log'),
  );
  const usual = horses.flatMap((horse) => {
    const vet = usualPractitioner(records, horse.id, 'vet');
    return vet?.phone ? { vet, horseNames: [horse.name] } : [];
  });
  const standIns =
    usual.length > 0 && usual.length === horses.length
      ? []
      : byName(records.list('practitioners'))
          .filter(({ trade, phone }) => trade === 'vet' && phone)
          .map((vet) => ({ vet, horseNames: [] }));
  const byNumber = groupBy(
    [...usual, ...standIns],
    ({ vet }) => `tel:${numberToDial(vet.phone!, devices.sms.region())}`,
  );
  return Object.values(byNumber).map((entries) => {
    const { id, name, phone } = entries[0]!.vet;
    return { id, name, phone: phone!, horseNames: entries.flatMap(({ horseNames }) => horseNames) };
  });
}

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
      setUsualPractitioner(batch, sources.records, horseId, TRADE_FOR[type], id, { implied: true });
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
      setUsualPractitioner(batch, records, horseId, trade, null);
  }
  for (const horseId of form.usualFor) setUsualPractitioner(batch, records, horseId, form.trade, id);
}
