import { z } from 'zod';
import { email } from '../account/account';
import { optional, text } from '../common/fields';
import { bilingual } from '../common/language';
import { numberToDial } from '../common/phone';
import type { CareType } from './careEvent';

/** Those of which a horse has a usual one. */
export const MAIN_TRADES = ['vet', 'farrier', 'osteopath', 'dentist'] as const;
export const TRADES = [...MAIN_TRADES, 'other'] as const;

export type Trade = (typeof TRADES)[number];

/** Who gives each kind of care. Owners worm their horses themselves. */
export const TRADE_FOR: Record<CareType, Trade> = {
  vet: 'vet',
  farrier: 'farrier',
  osteopath: 'osteopath',
  dentist: 'dentist',
  vaccination: 'vet',
  deworming: 'other',
  other: 'other',
};

/** Vets also do teeth, backs and the rest, but they do not shoe. */
export const canGive = (trade: Trade, type: CareType) =>
  trade === TRADE_FOR[type] || (trade === 'vet' && type !== 'farrier');

const phone = text(1, 40).refine(
  (typed) => numberToDial(typed).length > 1,
  bilingual('Enter a phone number.', 'Saisissez un numéro de téléphone.'),
);

export const practitionerSchema = z.object({
  name: text(1, 120),
  trade: z.enum(TRADES),
  phone: optional(phone),
  email: optional(email),
  notes: optional(text(1, 2000)),
  placeId: optional(text(1, 200)),
});

export type Practitioner = z.output<typeof practitionerSchema> & { id: string; createdAt: string };
