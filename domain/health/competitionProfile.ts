import { z } from 'zod';
import { day, id, optional } from '../common/fields';

export const RULE_SETS = ['fei', 'ffe'] as const;
export type RuleSet = (typeof RULE_SETS)[number];

/** Which vaccination rules a horse competes under, and what its passport proves. */
export const competitionProfileSchema = z.object({
  horseId: id,
  ruleSet: optional(z.enum(RULE_SETS)),
  /** The FFE's Pro and Amateur divisions. */
  needsEhv: z.boolean().default(false),
  /** The passport shows a valid course up to the booster of this day. */
  influenzaAttestedOn: optional(day),
  ehvAttestedOn: optional(day),
  /** The horse had no valid course before the doses that are logged. */
  influenzaLogComplete: z.boolean().default(false),
  ehvLogComplete: z.boolean().default(false),
});

export type CompetitionProfile = z.output<typeof competitionProfileSchema>;
