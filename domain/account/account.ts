import { z } from 'zod';
import { id, latitude, longitude, text } from '../common/fields';
import { bilingual, LANGUAGES, type Language } from '../common/language';
import { photoUrl } from '../common/media';

export const CURRENCIES = ['EUR', 'CHF', 'GBP', 'USD', 'CAD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const email = text(1, 254)
  .toLowerCase()
  .pipe(z.email(bilingual('Enter a valid email address.', 'Saisissez une adresse e-mail valide.')));
export const password = z.string().min(8).max(200);
export const displayName = text(1, 60);

export const signInSchema = z.object({ email, password: z.string().min(1).max(200) });
export const signUpSchema = z.object({
  email,
  password,
  displayName,
  language: z.enum(LANGUAGES).optional(),
});

export const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: password,
});
export const resetRequestSchema = z.object({ email });

export const CONFIRMATION_DIGITS = 6;
export const confirmationSchema = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${CONFIRMATION_DIGITS}}$`),
      bilingual(`Enter the ${CONFIRMATION_DIGITS} digits.`, `Saisissez les ${CONFIRMATION_DIGITS} chiffres.`),
    ),
});

export const profileChangesSchema = z
  .object({
    displayName,
    photoUrl: photoUrl.nullable(),
    homeLat: latitude.nullable(),
    homeLng: longitude.nullable(),
    language: z.enum(LANGUAGES),
    currency: z.enum(CURRENCIES),
    hidingSecret: id,
  })
  .partial()
  .refine(({ homeLat, homeLng }) => typeof homeLat === typeof homeLng, {
    path: ['homeLng'],
    error: bilingual(
      'Give the latitude and the longitude together.',
      'Indiquez ensemble la latitude et la longitude.',
    ),
  });

export type SignIn = z.output<typeof signInSchema>;
export type SignUp = z.output<typeof signUpSchema>;
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export interface User {
  id: string;
  /** The provider's id for a social account, and otherwise our own. */
  authSubject: string;
  email: string;
  /** Missing from a profile that version 1.0.0 stored on a phone. */
  emailConfirmed?: boolean;
  displayName: string;
  photoUrl: string | null;
  homeLat: number | null;
  homeLng: number | null;
  language: Language;
  currency: Currency;
  /** Places the hidden circles on public rides. It follows the rides into a new account: two circles would give a home away. */
  hidingSecret: string;
  hasPassword: boolean;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** What the operator has set up. */
export interface SignInOptions {
  providers: { id: string; name: string }[];
  passwordReset: boolean;
}

export const SOCIAL_FAULTS = ['cancelled', 'provider_failed', 'no_email', 'email_in_use'] as const;
export type SocialFault = (typeof SOCIAL_FAULTS)[number];
