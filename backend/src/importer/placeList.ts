import { latitude, longitude, optional, text } from '@licol/domain/common/fields';
import { inLanguage } from '@licol/domain/common/language';
import { readSpreadsheet } from '@licol/domain/common/spreadsheet';
import { townIn } from '@licol/domain/places/address';
import { PLACE_CATEGORIES } from '@licol/domain/places/place';
import { hasEquineEvidence, isRidingSchool } from '@licol/domain/places/placeRules';
import { z } from 'zod';
import { SetupError } from '../config/settings';
import type { PlaceRecord } from '../models/placeRecords';

const FAULTS_TOLD = 5;

const LAYOUT = {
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

const rowSchema = z.object({
  source_id: text(1, 200),
  category: z.string().toLowerCase().pipe(z.enum(PLACE_CATEGORIES)),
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
    categories: category === 'stable' && isRidingSchool(tags) ? [category, 'instructor'] : [category],
    town: town ?? (place.address && townIn(place.address)),
    equine: category !== 'vet' || (equine ?? hasEquineEvidence(tags)),
  };
}

/** Reads a CSV list of places. One bad row refuses the whole file. */
export function readPlaceList(bytes: Uint8Array): PlaceRecord[] {
  const records = [];
  const faults = [];
  for (const { line, cells, fault } of readSpreadsheet(bytes, LAYOUT).rows) {
    const { data, error } = rowSchema.safeParse(cells);
    const issue = error?.issues[0];
    if (fault) faults.push(`line ${line}: ${inLanguage(fault, 'en')}`);
    else if (issue) faults.push(`line ${line}, ${String(issue.path[0])}: ${inLanguage(issue.message, 'en')}`);
    else records.push(recordOf(data!));
  }
  if (faults.length > FAULTS_TOLD)
    faults.splice(FAULTS_TOLD, Infinity, `(${faults.length} bad rows in all.)`);
  if (faults.length > 0) throw new SetupError(faults.join(' '));
  if (records.length === 0) throw new SetupError('it lists no place.');
  return records;
}
