import type { InputOf } from '@licol/domain/records/collections';
import { newSharedId } from '../care/sources';
import type { Core } from '../core';

/** Two phones that add the same number make one contact. */
export function addContact(
  core: Pick<Core, 'records' | 'devices' | 'ownerKey'>,
  contact: InputOf<'emergencyContacts'>,
) {
  const id = newSharedId(core, 'emergencyContacts', 'contact', core.ownerKey, contact.phoneE164);
  return core.records.create('emergencyContacts', contact, id);
}
