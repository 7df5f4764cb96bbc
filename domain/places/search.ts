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

/** Whether each word of the query starts a word of the name. Both are search keys. */
export function matchesSearch(nameKey: string, queryKey: string): boolean {
  return queryKey.split(' ').every((word) => ` ${nameKey}`.includes(` ${word}`));
}
