import { z } from 'zod';
import { day, optional, text, whole } from '../common/fields';
import { bilingual } from '../common/language';
import { photoUrl } from '../common/media';
import type { MemberRole } from '../sharing/roles';

export const SEXES = ['mare', 'stallion', 'gelding'] as const;
export const ARCHIVE_REASONS = ['sold', 'dead', 'other'] as const;

const withoutSeparators = z.string().transform((typed) => typed.replace(/[\s.-]/g, '').toUpperCase());

const microchipNumber = withoutSeparators.refine(
  (digits) => /^\d{15}$/.test(digits),
  bilingual('A microchip number has 15 digits.', 'Un numéro de puce compte 15 chiffres.'),
);

const ueln = withoutSeparators.refine(
  (code) => /^[0-9A-Z]{15}$/.test(code),
  bilingual('A UELN has 15 digits or letters.', 'Un UELN compte 15 chiffres ou lettres.'),
);

export const horseSchema = z.object({
  name: text(1, 40),
  sex: z.enum(SEXES),
  birthDate: optional(day),
  /** For owners who know only the year. */
  birthYear: optional(whole(1900, 2100)),
  breed: optional(text(1, 60)),
  colour: optional(text(1, 60)),
  microchipNumber: optional(microchipNumber),
  registryId: optional(text(1, 40)),
  photoUrl: optional(photoUrl),
  ueln: optional(ueln),
  heightCm: optional(whole(40, 230)),
  allergies: optional(text(1, 1000)),
  notes: optional(text(1, 5000)),
  archiveReason: optional(z.enum(ARCHIVE_REASONS)),
  archivedOn: optional(day),
});

export type Horse = z.output<typeof horseSchema> & {
  id: string;
  createdAt: string;
  /** The reader's role, when the horse is someone else's. */
  sharedAs?: MemberRole;
};

export const isOwn = ({ sharedAs }: Pick<Horse, 'id' | 'sharedAs'>) => !sharedAs;

export const isKept = ({ archiveReason }: Pick<Horse, 'archiveReason'>) => !archiveReason;

export const keptIds = (horses: readonly Pick<Horse, 'id' | 'archiveReason'>[]) =>
  new Set(horses.filter(isKept).map(({ id }) => id));
