import { invalidFields } from '@licol/domain/common/validation';
import { accessEndsAt, DAY_PASSED, type Terms } from '@licol/domain/sharing/member';
import type { CoreServices } from '../coreServices';
import { findVisible, readerFor } from '../models/visibleRecords';
import { beyondRole, notFound } from '../utils/httpError';

/** Only an owner offers access to a horse, and only for days still to come. */
export async function checkOffer(
  { db, clock }: CoreServices,
  ownerId: string,
  terms: Pick<Terms, 'lastDay' | 'zone'> & { horseIds: string[] },
) {
  const now = clock.now();
  const horses = await findVisible(db, await readerFor(db, ownerId, now), 'horses', terms.horseIds);
  if (horses.length < new Set(terms.horseIds).size) throw notFound();
  if (horses.some(({ fields }) => fields.ownerId !== ownerId)) throw beyondRole();
  if (accessEndsAt(terms) <= now) throw invalidFields({ lastDay: DAY_PASSED });
}
