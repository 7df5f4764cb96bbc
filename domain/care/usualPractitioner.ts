import { z } from 'zod';
import { derivedId } from '../common/derivedId';
import { id, optional } from '../common/fields';
import { MAIN_TRADES, practitionerSchema, type Trade } from './practitioner';

export const usualPractitionerSchema = z.object({
  horseId: id,
  trade: z.enum(MAIN_TRADES),
  practitionerId: optional(id),
  /** These travel with the horse, to people who do not have its owner's book. */
  name: optional(practitionerSchema.shape.name),
  phone: practitionerSchema.shape.phone,
});

/** A horse has one usual practitioner for each trade, whichever phone names them. */
export const usualPractitionerId = (horseId: string, trade: Trade) =>
  derivedId('usualPractitioner', horseId, trade);
