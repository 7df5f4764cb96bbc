import type { MemberChange } from '@licol/domain/care/costGroups';
import type { AnyRecord, CollectionName } from '@licol/domain/records/collections';
import type { Signature } from '@licol/domain/sharing/signature';
import { republishRides } from '../rides/runRideJob';
import type { Services } from '../services';
import { noteAccessChanges } from './horseMembers';
import type { AccountWrite } from './recordChanges';
import { copyToUsualPractitioners, linkToUsualPractitioners } from './usualPractitioners';
import { settleVisits, settleVisitsOf } from './visits';
import { keepPartsOfDeleted } from './yardExpenses';

interface Extras {
  /** SQL for fields of an answer that no request can set. */
  readOnly?: string[];
  /** Runs in the transaction of an edit, which has a `signature`, or a deletion. It logs what it changes with `logDerived`. */
  afterWrite?(
    write: AccountWrite,
    changed: { before?: AnyRecord; after?: AnyRecord }[],
    signature?: Signature,
  ): Promise<unknown>;
  /** Runs once a save is committed, before it is answered. */
  afterSave?(services: Services, ownerId: string): Promise<unknown>;
}

/** What collections declare for the server alone. The rest is in their area's `collections.ts`. */
export const SERVER_EXTRAS: Partial<Record<CollectionName | 'profile', Extras>> = {
  emergencyContacts: {
    readOnly: [
      'owner_id AS "userId"',
      '(SELECT user_id FROM contact_links WHERE contact_id = id) AS "linkedUserId"',
    ],
  },
  visits: {
    afterWrite: (write, changed, signature) =>
      settleVisits(
        write,
        changed.flatMap(({ after }) => after?.id ?? []),
        { signature },
      ),
  },
  careEvents: {
    async afterWrite(write, changed) {
      await linkToUsualPractitioners(write, changed);
      await settleVisitsOf(write, changed as MemberChange[]);
    },
  },
  horses: { afterWrite: keepPartsOfDeleted },
  practitioners: { afterWrite: copyToUsualPractitioners },
  horseMembers: { afterWrite: noteAccessChanges },
  placeSuggestions: { readOnly: ['outcome'] },
  savedPlaces: { afterSave: republishRides },
  profile: { afterSave: republishRides },
};
