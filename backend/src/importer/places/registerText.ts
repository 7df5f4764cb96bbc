import { tidyName } from '@licol/domain/places/tidyName';
import { compact } from 'es-toolkit';

const MOST_CHARACTERS = 200;

/** The parts that are filled, as a name is written. "[ND]" stands for what a register withholds. */
export const registerText = (...parts: string[]) =>
  tidyName(
    parts.join(' ').replaceAll('[ND]', '').slice(0, MOST_CHARACTERS).replace(/\p{C}/gu, ' ').normalize(),
  ) || null;

/** A spreadsheet takes a code for a number: it drops the first zero, and may group the digits. */
export const fiveDigits = (code: string) => code.replace(/[.,]0$|[\s.,]/g, '').replace(/^\d{4}$/, '0$&');

export const addressOf = (street: string | null, postcode: string, town: string | null) =>
  compact([street, compact([registerText(fiveDigits(postcode)), town]).join(' ')]).join(', ') || null;
