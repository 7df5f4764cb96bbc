import { maxBy } from 'es-toolkit/array';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { text } from './fields';
import { bilingual } from './language';

const BAD_NUMBER = bilingual(
  'Enter a full phone number. For another country, start with + and its code.',
  'Saisissez un numéro complet. Pour un autre pays, commencez par + et son indicatif.',
);

/** Groups of digits with what may stand between them. One that runs into a letter, as in "24h", is not part of it. */
const DIGIT_GROUPS = /\+?\d+(?:(?:[\s().]+|[/-])\d+\b)*/g;

function validNumber(typed: string, region: string) {
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(typed, { defaultCountry });
  return number?.isValid() ? number : undefined;
}

/** A number as people type it, turned into E.164. One without a country code is read as being in `region`. */
export const phoneNumber = (region = 'FR') =>
  text(1, 40)
    .transform((typed) => {
      const number = validNumber(typed, region);
      return number ? String(number.number) : null;
    })
    .pipe(z.string(BAD_NUMBER));

export const formatPhone = (e164: string) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/**
 * The first number in a free text, or an empty string. No country code is added, since the phone knows its own country.
 * Short and foreign numbers, which are not valid in `region`, are dialled whole.
 */
export function numberToDial(typed: string, region = 'FR') {
  const runs = (typed.replace('(0)', '').match(DIGIT_GROUPS) ?? []).map((run) => run.match(/\+?\d+/g)!);
  const longestFirst = runs.flatMap((groups) =>
    groups.map((_, dropped) => groups.slice(0, groups.length - dropped).join('')),
  );
  return (
    longestFirst.find((digits) => validNumber(digits, region)) ??
    maxBy(longestFirst, ({ length }) => length) ??
    ''
  );
}

/** Spaces each number that was typed in one block, and leaves the rest of the text alone. */
export const spacedPhone = (typed: string, region = 'FR') =>
  typed.replace(/\+?\d{8,}/g, (digits) => {
    const number = validNumber(digits, region);
    if (!number) return digits;
    return /^(\+|00)/.test(digits) ? number.formatInternational() : number.formatNational();
  });
