import { z } from 'zod';
import { id } from '../common/fields';
import type { Day } from '../common/time';
import { termsSchema } from './member';
import type { Role } from './roles';

export const invitationSchema = termsSchema.extend({ otherHorseIds: z.array(id).max(200).default([]) });

/** What goes to the buyer besides the horse's identity, health history and papers. */
export const handOverSchema = z.object({
  notes: z.boolean().default(false),
  costs: z.boolean().default(false),
  invoices: z.boolean().default(false),
  zone: termsSchema.shape.zone,
});

export type HandOverChoices = Omit<z.output<typeof handOverSchema>, 'zone'>;

export interface InvitationLink {
  id: string;
  token: string;
  url: string;
  expiresAt: string;
}

export interface OpenInvitation {
  id: string;
  horseIds: string[];
  /** `owner` for a hand-over. */
  role: Role;
  lastDay: Day | null;
  expiresAt: string;
}

/** A contact's invitation has the name alone. */
export interface InvitationPreview extends Partial<Pick<OpenInvitation, 'role' | 'lastDay'>> {
  riderName: string;
  horseNames?: string[];
}
