import { careOfKind, hasProduct, WHO } from '@licol/domain/care/careEvent';
import type { VisitForm } from '@licol/domain/care/forms';
import type { Records } from '../sync/records';

/** What the form says of one horse's event, apart from its time, cost and practitioner. */
export function detailsFor(records: Records, form: VisitForm, horseId: string) {
  const { kind, title, notes, leads, episodeId } = form;
  return {
    ...careOfKind(kind),
    title,
    notes,
    reminderMinutes: leads[0] ?? null,
    extraReminderMinutes: leads.slice(1),
    diseases: kind === 'vaccination' ? form.diseases : [],
    product: hasProduct(kind) ? form.product : null,
    batch: hasProduct(kind) ? form.batch : null,
    eggsPerGram: kind === 'egg_count' && form.horseIds.length === 1 ? form.eggsPerGram : null,
    episodeId: records.get('episodes', episodeId)?.horseId === horseId ? episodeId : null,
  };
}

type Detail = keyof ReturnType<typeof detailsFor> | (typeof WHO)[number];

const DETAILS_BEHIND: Partial<Record<keyof VisitForm, readonly Detail[]>> = {
  kind: ['type', 'subtype', 'diseases', 'product', 'batch', 'eggsPerGram'],
  practitionerId: WHO,
  practitionerName: WHO,
  leads: ['reminderMinutes', 'extraReminderMinutes'],
  title: ['title'],
  notes: ['notes'],
  diseases: ['diseases'],
  product: ['product'],
  batch: ['batch'],
  eggsPerGram: ['eggsPerGram'],
  episodeId: ['episodeId'],
};

/** The event's fields that these edits to the form change. */
export const detailsChangedBy = (changes: Partial<VisitForm>) =>
  (Object.keys(changes) as (keyof VisitForm)[]).flatMap((name) => DETAILS_BEHIND[name] ?? []);
