import type { CollectionName, Fields } from '../records/collections';
import type { Right } from './roles';

/** How the records of a collection are shared between the people of their horse. */
export interface HorseSharing {
  /** Everyone, unless given. */
  read?: Right;
  /** With `log`, changing or deleting someone else's record needs `manage`. */
  write: Right;
  create?: Right;
  delete?: Right;
  /** Whoever may write changes anyone's record. */
  isCommon?: boolean;
  /** Fields that read as their default, and cannot be written, without a right. */
  hidden?: Record<string, Right>;
  /** Fields that all read, and that need a right to change. */
  guarded?: Record<string, Right>;
  /** Records that need `costs` as a whole. */
  costsWhen?: { field: string; is: string };
  /** Records say who made them, or who last changed what this finds in them. */
  signed?: true | ((record: Fields) => unknown);
  /** Records go to a buyer unless this says never, or names the seller's choice. */
  handOver?: 'never' | 'notes' | 'costs';
}

const ENTRY = { write: 'log', signed: true } as const;
const PLAN = { write: 'manage', signed: true } as const;

export const SHARING = {
  horses: {
    write: 'manage',
    create: 'own',
    delete: 'own',
    guarded: { archiveReason: 'own', archivedOn: 'own' },
  },
  horseMembers: {
    write: 'own',
    create: 'server',
    hidden: { consent: 'own' },
    guarded: {
      horseId: 'server',
      userId: 'server',
      displayName: 'server',
      ownerName: 'server',
      consent: 'server',
    },
    handOver: 'never',
  },
  deletions: { read: 'own', write: 'server', delete: 'own', signed: true, handOver: 'never' },

  careEvents: {
    write: 'log',
    isCommon: true,
    hidden: { cost: 'costs', costGroupId: 'costs', practitionerId: 'own' },
    signed: ({ status, scheduledAt }: Fields) => (status === 'planned' ? scheduledAt : status),
  },
  doses: { write: 'log', isCommon: true, signed: ({ state }: Fields) => state !== 'open' && state },
  episodes: ENTRY,
  journalEntries: { ...ENTRY, handOver: 'notes' },
  measurements: ENTRY,
  papers: { ...ENTRY, costsWhen: { field: 'kind', is: 'invoice' } },

  treatments: PLAN,
  treatmentSteps: PLAN,
  rations: PLAN,
  routines: { write: 'manage' },
  competitionProfiles: { write: 'manage' },
  usualPractitioners: { write: 'manage', hidden: { practitionerId: 'own' }, handOver: 'never' },
  stableSheets: { write: 'manage', handOver: 'never' },
  expenses: {
    read: 'costs',
    write: 'costs',
    hidden: { sharedBy: 'own', deletedBearers: 'own' },
    handOver: 'costs',
  },

  // A visit would tell of its other horses. Each event holds its own time and share.
  visits: 'personal',
  practitioners: 'personal',
  reminderSettings: 'personal',
  imports: 'personal',
  importChanges: 'personal',
  savedPlaces: 'personal',
  savedLoops: 'personal',
  avoidedPaths: 'personal',
  placeSuggestions: 'personal',
  pathNotes: 'personal',
  noteVotes: 'personal',
  emergencyContacts: 'personal',
} as const satisfies Record<CollectionName, HorseSharing | 'personal'>;

/** Nothing for a personal collection. */
export function sharingOf(name: CollectionName): HorseSharing | undefined {
  const declared: HorseSharing | 'personal' = SHARING[name];
  return declared === 'personal' ? undefined : declared;
}

export const horseFieldOf = (name: CollectionName) => (name === 'horses' ? 'id' : 'horseId');

/** The horse through which a record is shared, if it can be. */
export const horseIdOf = (name: CollectionName, record: Record<string, unknown>) =>
  sharingOf(name) && ((record[horseFieldOf(name)] ?? undefined) as string | undefined);
