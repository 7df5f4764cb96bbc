import { v5 as derivedId } from 'uuid';
import { z } from 'zod';
import { id, optional } from '../common/fields';
import { CARE_TYPES, type CareType } from './careEvent';

export const usualPractitionerSchema = z.object({
  horseId: id,
  type: z.enum(CARE_TYPES),
  practitionerId: optional(id),
});

/** A horse has one usual practitioner for each kind of care, whichever phone names them. */
export const usualPractitionerId = (horseId: string, type: CareType) =>
  derivedId(`licol:usual-practitioner:${horseId}:${type}`, derivedId.URL);
