import { IN_EPISODE } from '../history/episode';
import { defineCollection, OF_HORSE } from '../records/collection';
import { careEventSchema, WHO } from './careEvent';
import { doneKeeps, resolveEvent } from './conflicts';
import { horseSchema } from './horse';
import { practitionerSchema } from './practitioner';
import { routineFaults, routineSchema } from './routine';
import { usualPractitionerSchema } from './usualPractitioner';
import { visitSchema } from './visit';

const practitionerId = { collection: 'practitioners', onDelete: 'clear' } as const;

export const careCollections = {
  horses: defineCollection({
    schema: horseSchema,
    limit: 1000,
    past: ['birthDate', 'birthYear'],
    files: ['photoUrl'],
    together: [
      ['archiveReason', 'archivedOn'],
      ['birthDate', 'birthYear'],
    ],
  }),
  practitioners: defineCollection({ schema: practitionerSchema, limit: 1000 }),
  visits: defineCollection({
    schema: visitSchema,
    limit: 250_000,
    resolve: doneKeeps(({ isDone }) => isDone, ['day', 'time', 'zone']),
  }),
  careEvents: defineCollection({
    schema: careEventSchema,
    limit: 250_000,
    references: { ...OF_HORSE, ...IN_EPISODE, practitionerId },
    together: [['type', 'subtype'], ['scheduledAt', 'allDay'], ['cost', 'costGroupId'], [...WHO]],
    resolve: resolveEvent,
  }),
  routines: defineCollection({
    schema: routineSchema,
    limit: 20_000,
    references: OF_HORSE,
    together: [['every', 'unit']],
    check: routineFaults,
  }),
  usualPractitioners: defineCollection({
    schema: usualPractitionerSchema,
    limit: 10_000,
    references: { ...OF_HORSE, practitionerId: { ...practitionerId, copies: ['name', 'phone'] } },
    together: [['practitionerId', 'name', 'phone']],
  }),
};
