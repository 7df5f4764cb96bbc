import { z } from 'zod';
import { text } from '../common/fields';
import { phoneNumber } from '../common/phone';

export const MAX_CONTACTS = 5;
export const INVITATION_DAYS = 7;

export const contactSchema = (region?: string) =>
  z.object({ name: text(1, 60), phoneE164: phoneNumber(region) });

export type EmergencyContact = z.output<ReturnType<typeof contactSchema>> & { id: string; createdAt: string };

/** An emergency contact whose invitation an account has accepted. */
export interface ContactLink {
  contactId: string;
  linkedUserId: string;
  /** The account at the other end from whoever is asking. */
  displayName: string;
}

export interface ContactLinks {
  /** The caller's own contacts. */
  contacts: ContactLink[];
  /** The riders whose contact the caller is. */
  riders: ContactLink[];
  /** Whether this server can reach a contact whose app is closed. */
  sendsEmail: boolean;
}

export const invitationUrl = (serverUrl: string, token: string) => `${serverUrl}/invite#${token}`;
