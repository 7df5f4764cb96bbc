import { pick } from 'es-toolkit/object';
import { IN_EPISODE } from '../history/episode';
import { defineCollection, OF_HORSE } from '../records/collection';
import { competitionProfileSchema } from './competitionProfile';
import { checkRation, rationSchema } from './ration';
import { reminderSettingsSchema } from './reminderSettings';
import { checkDays, checkRegimen, doseSchema, treatmentSchema, treatmentStepSchema } from './treatment';

const MARK = ['state', 'stepId', 'stepAsShown', 'markedAt'] as const;
const OF_TREATMENT = {
  treatmentId: { collection: 'treatments', onDelete: 'delete' as const, copies: ['horseId'] },
};

export const healthCollections = {
  competitionProfiles: defineCollection({
    schema: competitionProfileSchema,
    limit: 1000,
    references: OF_HORSE,
  }),
  treatments: defineCollection({
    schema: treatmentSchema,
    limit: 50_000,
    references: { ...OF_HORSE, ...IN_EPISODE },
    together: [
      ['dose', 'stockPerDose', 'trackedFrom'],
      ['lastDay', 'stoppedAt'],
    ],
    check: (treatment) => checkRegimen(treatment) ?? checkDays(treatment),
  }),
  treatmentSteps: defineCollection({
    schema: treatmentStepSchema,
    limit: 50_000,
    references: OF_TREATMENT,
    together: [['dose', 'times', 'schedule', 'stockPerDose', 'trackedFrom']],
    check: checkRegimen,
  }),
  doses: defineCollection({
    schema: doseSchema,
    limit: 250_000,
    references: OF_TREATMENT,
    together: [[...MARK]],
    // Whoever skipped a dose did not know that it had been given.
    resolve({ base, stored, incoming }) {
      const given = [stored, incoming].filter(({ state }) => state === 'given');
      return base?.state !== 'given' && given.length === 1 ? pick(given[0]!, MARK) : undefined;
    },
  }),
  rations: defineCollection({
    schema: rationSchema,
    limit: 20_000,
    references: OF_HORSE,
    // Half of one person's ration and half of another's is one that nobody chose.
    together: [['morning', 'midday', 'evening', 'forage']],
    check: checkRation,
  }),
  reminderSettings: defineCollection({ schema: reminderSettingsSchema, limit: 10 }),
};
