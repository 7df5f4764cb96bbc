import { latitude, longitude, optional, text } from '@licol/domain/common/fields';
import { haversineM } from '@licol/domain/common/geo';
import { inLanguage } from '@licol/domain/common/language';
import { fold } from '@licol/domain/common/text';
import { tagTable } from '@licol/domain/paths/tagTable';
import { townIn } from '@licol/domain/places/address';
import { PLACE_CATEGORIES, type PlaceCategory } from '@licol/domain/places/place';
import { hasEquineEvidence, isRidingSchool } from '@licol/domain/places/placeRules';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { SetupError } from '../../config/settings';
import type { PlaceRecord } from '../../models/placeRecords';
import { readRows } from '../csv/readRows';

const FAULTS_TOLD = 5;
const SAME_PLACE_WITHIN_M = 500;

export const LIST_LAYOUT = {
  headings: {
    source_id: ['source_id', 'id'],
    category: ['category', 'catégorie'],
    name: ['name', 'nom'],
    lat: ['lat', 'latitude'],
    lng: ['lng', 'longitude', 'lon', 'long'],
    address: ['address', 'adresse'],
    phone: ['phone', 'téléphone', 'tel'],
    town: ['town', 'city', 'commune', 'ville'],
    equine: ['equine', 'équin'],
  },
  required: ['source_id', 'category', 'name', 'lat', 'lng'],
  maxRows: 1_000_000,
} as const;

const IN_FRENCH = tagTable<PlaceCategory>({
  vet: 'veterinaire',
  osteopath: 'osteopathe',
  farrier: 'marechalferrant',
  dentist: 'dentiste',
  boarding: 'pension',
  stable: 'ecurie centreequestre',
  instructor: 'moniteur enseignant',
  store: 'magasin sellerie',
});
const categoryNamed = (typed: string) => IN_FRENCH.get(fold(typed).replaceAll(' ', '')) ?? fold(typed);

/** Text pasted from a page brings line breaks, no-break spaces and the typographic minus. */
const plain = (cell: string) => cell.replace(/\s+/g, ' ').replace('−', '-');

const rowSchema = z.object({
  source_id: text(1, 200),
  category: z.string().transform(categoryNamed).pipe(z.enum(PLACE_CATEGORIES)),
  name: optional(text(1, 300)),
  lat: latitude,
  lng: longitude,
  address: optional(text(1, 500)),
  phone: optional(text(1, 100)),
  town: optional(text(1, 100)),
  equine: optional(
    z.stringbool({ truthy: ['yes', 'oui', 'true', 'vrai', '1'], falsy: ['no', 'non', 'false', 'faux', '0'] }),
  ),
});

function recordOf({
  source_id: sourceId,
  category,
  town,
  equine,
  ...place
}: z.output<typeof rowSchema>): PlaceRecord {
  const tags = { name: place.name ?? undefined };
  return {
    ...place,
    sourceId,
    // A house number alone leads nowhere.
    address: /^\d{1,3}$/.test(place.address ?? '') ? null : place.address,
    categories: category === 'stable' && isRidingSchool(tags) ? [category, 'instructor'] : [category],
    town: town ?? (place.address && townIn(place.address)),
    equine: category !== 'vet' || (equine ?? hasEquineEvidence(tags)),
  };
}

/** Reads a CSV list of places. One bad row refuses the whole file. */
export async function* readPlaceList(file: string) {
  const seen = new Map<string, { line: number; lat: number; lng: number }>();
  const faults = [];
  for await (const rows of readRows(file, LIST_LAYOUT)) {
    const records = [];
    for (const { line, cells } of rows) {
      const { data, error } = rowSchema.safeParse(mapValues(cells, plain));
      const earlier = seen.get(cells.source_id);
      if ([cells.lat, cells.lng, cells.address].every((cell) => /^-?\d+$/.test(cell))) {
        faults.push(`line ${line}: Between commas, a number with a decimal comma needs quotation marks.`);
      } else if (error) {
        const { path, message } = error.issues[0]!;
        faults.push(`line ${line}, ${String(path[0])}: ${inLanguage(message, 'en')}`);
      } else if (earlier && haversineM(earlier, data) > SAME_PLACE_WITHIN_M) {
        faults.push(`line ${line}: Line ${earlier.line} gives this source_id to a place elsewhere.`);
      } else {
        seen.set(cells.source_id, { line, lat: data.lat, lng: data.lng });
        records.push(recordOf(data));
      }
    }
    yield records;
  }
  if (faults.length > FAULTS_TOLD)
    faults.splice(FAULTS_TOLD, Infinity, `(${faults.length} bad rows in all.)`);
  if (faults.length > 0) throw new SetupError(faults.join(' '));
}
