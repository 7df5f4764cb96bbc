import { fold } from '../common/text';
import type { Tags } from '../paths/way';

const AFTER_POSTCODE_OR_COMMA = /(?:\b\d{4,5}(?: ?[A-Z]{2}(?= [A-Z'][a-z]))? |, ?)([^\d,]{3,})$/;
const BEFORE_COUNTRY = /\b\d{5} ([^\d,]{3,}),[^\d,]+$/;
const STREET_IN_CAPITALS = /^.*[A-Z]{2} (?=.*[a-z])/;
const STREET_WORD =
  /\b(rue|avenue|av|boulevard|bd|route|rte|chemin|che|place|allees?|impasse|quai|cours|chaussee|voie|square|faubourg|rond point|lieu dit|zone|za|zi|zac|road|street|lane)\b|(straat|weg|laan|plein|dreef|baan|strasse)\b/;

/** The town that an address ends with, or that stands for the whole of it. */
export function townIn(address: string): string | null {
  const town =
    (BEFORE_COUNTRY.exec(address) ?? AFTER_POSTCODE_OR_COMMA.exec(address))?.[1] ??
    address.replace(STREET_IN_CAPITALS, '');
  return /\d/.test(town) || STREET_WORD.test(fold(town)) ? null : town.trim();
}

const joined = (separator: string, ...parts: (string | undefined)[]) => parts.filter(Boolean).join(separator);

export function contactOf(tags: Tags) {
  const part = (name: string) => tags[`addr:${name}`] ?? tags[`contact:${name}`];
  const street = part('street') ?? part('place');
  const address = joined(
    ', ',
    street && joined(' ', part('housenumber'), street),
    joined(' ', part('postcode'), part('city')),
  );
  const phones = tags.phone ?? tags['contact:phone'] ?? tags.mobile ?? tags['contact:mobile'];
  return {
    address: address || (part('full') ?? null),
    town: part('city') ?? null,
    phone: phones?.split(';')[0]!.trim() ?? null,
  };
}
