import { z } from 'zod';
import { email } from '../account/account';
import { optional, text } from '../common/fields';

export const TRADES = ['vet', 'farrier', 'osteopath', 'dentist', 'other'] as const;

export type Trade = (typeof TRADES)[number];

export const practitionerSchema = z.object({
  name: text(1, 120),
  trade: z.enum(TRADES),
  phone: optional(text(1, 40)),
  email: optional(email),
  notes: optional(text(1, 2000)),
  placeId: optional(text(1, 200)),
});

export type Practitioner = z.output<typeof practitionerSchema> & { id: string; createdAt: string };
