import { tidyName } from '@licol/domain/places/tidyName';
import { compact } from 'es-toolkit';

const MOST_CHARACTERS = 200;

/** The parts that are filled, as a name is written. "[ND]" stands for what a register withholds. */
export const registerText = (...parts: string[]) =>
  tidyName(
    parts.join(' ').replaceAll('[ND]', '').slice(0, MOST_CHARACTERS).replace(/\p{C}/gu, ' ').normalize(),
  ) || null;

/** A spreadsheet drops the zero that starts a code. */
export const fiveDigits = (code: string) => (/^\d{4}$/.test(code) ? `0${code}` : code);

export const addressOf = (street: string | null, postcode: string, town: string | null) =>
  compact([street, compact([registerText(fiveDigits(postcode)), town]).join(' ')]).join(', ') || null;
