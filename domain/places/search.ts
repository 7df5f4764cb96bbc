import type { LatLng } from '../common/geo';
import { fold } from '../common/text';
import type { Place } from './place';

export const LOCALITY_KINDS = ['city', 'town', 'village', 'hamlet'] as const;
export type LocalityKind = (typeof LOCALITY_KINDS)[number];

export interface SearchResult extends LatLng {
  id: string;
  kind: LocalityKind | 'place';
  name: string;
  /** What tells it from its namesakes: a place's town, or the nearest large town. */
  area: string | null;
  /** ISO 3166 code, where it is known. */
  country: string | null;
  /** Null when the search gave no position. */
  distanceM: number | null;
  /** Set when `kind` is `place`. */
  place?: Place;
}

const SHORT_FORMS: Record<string, string> = { st: 'saint', ste: 'sainte', mt: 'mont' };

/** A name or a query as searches compare them. */
export const searchKey = (text: string) =>
  fold(text).replace(/\b(st|ste|mt)(?= )/g, (word) => SHORT_FORMS[word]!);

const isAreaCode = (word: string) => /^(\d\d|2a|2b|\d{5})$/.test(word);

/** The French postcode or department's number in a query, if it has one. */
export const areaCodeIn = (queryKey: string) => queryKey.split(' ').findLast(isAreaCode)?.toUpperCase();

/** "lannion 22" and "22300 lannion" as "lannion", for a search among names that have no postcode. */
export const withoutAreaCodes = (queryKey: string) =>
  queryKey
    .split(' ')
    .filter((word) => !isAreaCode(word))
    .join(' ') || queryKey;

export const unspaced = (key: string) => key.replaceAll(' ', '');

/**
 * Whether each word of the query starts a word of the name. Both are search keys. Apostrophes, hyphens and spaces may be
 * left out or added: "lisle adam" finds L'Isle-Adam, and "ker brat" finds Kerbrat.
 */
export function matchesSearch(nameKey: string, queryKey: string): boolean {
  const words = nameKey.split(' ');
  const fromEachWord = words.map((_, first) => words.slice(first).join(''));
  const startsWord = (typed: string) => fromEachWord.some((rest) => rest.startsWith(typed));
  return queryKey.split(' ').every(startsWord) || startsWord(unspaced(queryKey));
}
