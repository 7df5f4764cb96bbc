import { round } from 'es-toolkit/math';
import { z } from 'zod';
import { practitionerSchema } from '../care/practitioner';
import { latitude, longitude, optional, text, whole } from '../common/fields';
import type { LatLng } from '../common/geo';
import { bilingual } from '../common/language';
import { REQUIRED, type FieldMessages } from '../common/validation';
import { defineCollection } from '../records/collection';
import { PLACE_CATEGORIES, TRAVELLING_TRADES, type Place, type PlaceCategory } from './place';

export const SUGGESTION_KINDS = ['new', 'wrong', 'closed'] as const;
export const MAX_SUGGESTIONS = 200;
export const MAX_RANGE_KM = 200;
export const USUAL_RANGE_KM = 40;
const REMOVABLE = ['phone', 'address'] as const;

const NO_HOME_ADDRESS = bilingual(
  'A travelling professional is listed by town, with no address.',
  'Un professionnel itinérant figure avec sa commune, sans adresse.',
);

export const suggestionSchema = z.object({
  kind: z.enum(SUGGESTION_KINDS),
  /** The `sourceId` of the place that is reported. */
  placeId: optional(text(1, 200)),
  category: z.enum(PLACE_CATEGORIES),
  name: optional(text(1, 300)),
  phone: practitionerSchema.shape.phone,
  address: optional(text(1, 500)),
  town: optional(text(1, 100)),
  /** Then `lat` and `lng` only tell their town from its namesakes. */
  travels: z.boolean().default(false),
  rangeKm: optional(whole(1, MAX_RANGE_KM)),
  lat: optional(latitude),
  lng: optional(longitude),
  /** In a report, an empty field stays as it is listed, unless it is named here. */
  removes: z.array(z.enum(REMOVABLE)).max(2).default([]),
  /** For the operator alone. */
  note: optional(text(1, 500)),
});

export type SuggestionFields = z.output<typeof suggestionSchema>;
export type SuggestionDraft = Partial<SuggestionFields> & Pick<SuggestionFields, 'kind'>;
export type SuggestionOutcome = 'approved' | 'dismissed';
export type Suggestion = SuggestionFields & {
  id: string;
  createdAt: string;
  outcome?: SuggestionOutcome | null;
};

/** Those who may work with or without premises. */
export const mayTravel = (category: PlaceCategory) => category === 'vet' || category === 'instructor';

export const isTravelling = ({ category, travels }: { category: PlaceCategory; travels?: boolean }) =>
  TRAVELLING_TRADES.includes(category) || (!!travels && mayTravel(category));

export function checkSuggestion(suggestion: SuggestionFields): FieldMessages | undefined {
  const { kind, placeId, name, address, town, rangeKm, lat, lng } = suggestion;
  const faults: FieldMessages = {};
  if (kind !== 'new' && !placeId) faults.placeId = REQUIRED;
  if (kind === 'new' && !name) faults.name = REQUIRED;
  if (isTravelling(suggestion)) {
    if (address) faults.address = NO_HOME_ADDRESS;
    if (kind === 'new' && !town) faults.town = REQUIRED;
    if (kind === 'new' && !rangeKm) faults.rangeKm = REQUIRED;
  } else if (kind === 'new' && lat === null) faults.lat = REQUIRED;
  if ((lat === null) !== (lng === null)) faults[lat === null ? 'lat' : 'lng'] = REQUIRED;
  return Object.keys(faults).length > 0 ? faults : undefined;
}

/** A report starts from what is listed. */
export function reportOn(place: Place): SuggestionDraft {
  const {
    sourceId: placeId,
    category,
    phone,
    address,
    town,
    lat,
    lng,
    townOnly = false,
    rangeKm = null,
  } = place;
  const name = place.unnamed ? null : place.name;
  return {
    kind: 'wrong',
    placeId,
    category,
    name,
    phone,
    address,
    town,
    lat,
    lng,
    travels: townOnly,
    rangeKm,
  };
}

/** What the form has hidden is not sent, and cannot hold it back. */
export const suggestionFormSchema = z.preprocess((typed: z.input<typeof suggestionSchema>) => {
  if (typed.kind === 'closed') return { ...typed, phone: null, address: null, town: null, rangeKm: null };
  return isTravelling(typed) ? typed : { ...typed, travels: false, town: null, rangeKm: null };
}, suggestionSchema);

/** What a form sends: which listed details were emptied, and for a travelling professional only a rough position. */
export function suggestionFrom(
  typed: SuggestionFields,
  draft: SuggestionDraft,
  lookingAt: LatLng | null,
): SuggestionFields {
  const wasListed = (field: (typeof REMOVABLE)[number]) => draft[field] || draft.removes?.includes(field);
  const removes = REMOVABLE.filter((field) => typed.kind === 'wrong' && !typed[field] && wasListed(field));
  if (!isTravelling(typed)) return { ...typed, removes };
  const roughly = (degrees?: number) => (degrees === undefined ? null : round(degrees, 1));
  const near = { lat: roughly(typed.lat ?? lookingAt?.lat), lng: roughly(typed.lng ?? lookingAt?.lng) };
  return { ...typed, ...near, removes, address: null };
}

export const placeSuggestions = defineCollection({
  schema: suggestionSchema,
  limit: MAX_SUGGESTIONS,
  together: [Object.keys(suggestionSchema.shape)],
  check: checkSuggestion,
});
