import type { AnyRecord, CollectionName } from '@licol/domain/records/collections';
import type { Services } from '../services';
import type { AccountWrite } from './recordChanges';
import { cutWithdrawnRides } from './rideShapes';

interface Extras {
  /** SQL for fields of an answer that no request can set. */
  readOnly?: string[];
  /** Runs in the transaction of an edit or a deletion, and may change other records. */
  afterWrite?(write: AccountWrite, changed: { before?: AnyRecord; after?: AnyRecord }[]): Promise<unknown>;
  /** Runs once a save is committed, before it is answered. */
  afterSave?(services: Services, ownerId: string): Promise<unknown>;
}

const hideFromPublicRides: Extras['afterSave'] = ({ db }, ownerId) => cutWithdrawnRides(db, { ownerId });

/** What collections declare for the server alone. The rest is in their area's `collections.ts`. */
export const SERVER_EXTRAS: Partial<Record<CollectionName | 'profile', Extras>> = {
  emergencyContacts: {
    readOnly: [
      'owner_id AS "userId"',
      '(SELECT user_id FROM contact_links WHERE contact_id = id) AS "linkedUserId"',
    ],
  },
  savedPlaces: { afterSave: hideFromPublicRides },
  profile: { afterSave: hideFromPublicRides },
};
