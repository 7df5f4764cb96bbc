import { decimal, latitude, longitude } from '@licol/domain/common/fields';
import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { possibleHeight } from '@licol/domain/rides/ride';
import { z } from 'zod';
import type { CatalogueRoute } from '../../models/catalogue';
import { activityOf, descriptionOf, titleOf } from './routeWords';

/** Past this, the schema's `duree` counts the nights too. */
const LONGEST_DAY_H = 12;

const line = z.array(
  z
    .tuple([longitude, latitude], z.coerce.number().nullable())
    .transform(([lng, lat, ele]) => ({ lat, lng, ele: possibleHeight(ele) })),
);
const geometrySchema = z.union([
  z.object({ type: z.literal('LineString'), coordinates: line.transform((points) => [points]) }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line) }),
]);
const featureSchema = z
  .object({ geometry: z.unknown(), properties: z.record(z.string(), z.unknown()) })
  .catch({ geometry: null, properties: {} });
const fileSchema = z.object({ features: z.array(featureSchema) });

function parse(bytes: Uint8Array) {
  try {
    return fileSchema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))).features;
  } catch (error) {
    const cause = error instanceof z.ZodError ? 'it has no list of features' : (error as Error).message;
    throw new InvalidInput(`This is not a GeoJSON FeatureCollection in UTF-8: ${cause}.`);
  }
}

function routeOf(
  { geometry, properties: trail }: z.output<typeof featureSchema>,
  fileName: string,
): CatalogueRoute {
  const title = titleOf(trail.nom_itineraire, trail.name);
  if (!title) throw new InvalidInput('It has no nom_itineraire.');
  const segments = geometrySchema.safeParse(geometry).data?.coordinates;
  if (!segments) throw new InvalidInput('Its geometry is not a line in WGS 84 longitude and latitude.');

  const activity = activityOf(trail.pratique);
  const measured = measureRide(segments, activity);
  const hours = decimal(0.1, LONGEST_DAY_H).safeParse(trail.duree).data;
  const climbM = decimal(0, 100_000).safeParse(trail.denivele_positif).data;
  // Where the trail says who numbered it, a copy of the file under another name gives no double.
  const producer = trail.producteur || trail.proprietaire || fileName;
  return {
    ...measured,
    key: String(trail.uuid || `${producer} ${trail.id_local || trail.eid || title}`),
    title,
    activity,
    description: descriptionOf(
      trail.presentation || trail.presentation_courte,
      trail.instructions,
      trail.recommandations,
    ),
    durationS: hours ? Math.round(hours * 3600) : measured.durationS,
    elevationGainM: climbM === undefined ? measured.elevationGainM : Math.round(climbM),
  };
}

/** Reads GeoJSON in the French open schema for trails. */
export function readTrails(fileName: string, bytes: Uint8Array) {
  const routes: CatalogueRoute[] = [];
  const skipped: string[] = [];
  const uses = new Map<string, number>();
  for (const [index, feature] of parse(bytes).entries()) {
    try {
      const route = routeOf(feature, fileName);
      uses.set(route.key, (uses.get(route.key) ?? 0) + 1);
      routes.push({ ...route, key: `${route.key} ${uses.get(route.key)}` });
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      skipped.push(`Feature ${index + 1}: ${inLanguage(error.message, 'en')}`);
    }
  }
  if (routes.length === 0)
    throw new InvalidInput(`This file holds no usable route. ${skipped[0] ?? ''}`.trim());
  return { routes, skipped };
}
