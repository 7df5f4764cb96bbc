import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { text } from './fields';
import { bilingual } from './language';

const BAD_NUMBER = bilingual(
  'Enter a full phone number. For another country, start with + and its code.',
  'Saisissez un numéro complet. Pour un autre pays, commencez par + et son indicatif.',
);

/** A number as people type it, turned into E.164. One without a country code is read as being in `region`. */
export const phoneNumber = (region = 'FR') =>
  text(1, 40)
    .transform((typed) => {
      const defaultCountry = isSupportedCountry(region) ? region : undefined;
      const number = parsePhoneNumberFromString(typed, { defaultCountry });
      return number?.isValid() ? String(number.number) : null;
    })
    .pipe(z.string(BAD_NUMBER));

export const formatPhone = (e164: string) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
