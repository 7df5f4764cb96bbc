import path from 'node:path';
import { decimal } from '@licol/domain/common/fields';
import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { possibleHeight } from '@licol/domain/rides/ride';
import { roundDegrees } from '@licol/domain/rides/shape';
import { wktToGeoJSON } from '@terraformer/wkt';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { CatalogueRoute } from '../../models/catalogue';
import { fromLambert93, isLambert93 } from '../../utils/lambert93';
import { readRows } from '../csv/readRows';
import { activityOf, descriptionOf, tidyTitle, titleOf } from './routeWords';

/** Past this, the schema's `duree` counts the nights too. */
const LONGEST_DAY_H = 12;

/** A climb of "1,200" is not given to the millimetre. */
const THOUSANDS_MARK = /(?<=^[1-9])[.,](?=\d{3}$)/;

const PROPERTIES = [
  ...['uuid', 'id_local', 'eid', 'producteur', 'proprietaire', 'pratique', 'duree', 'denivele_positif'],
  ...['presentation', 'presentation_courte', 'instructions', 'recommandations'],
];

/** The French open schema for trails, as a table. */
export const TRAIL_LAYOUT = {
  headings: {
    nom_itineraire: ['nom_itineraire'],
    geometry: ['geometry', 'WKT', 'géométrie', 'geom', 'the_geom'],
    ...Object.fromEntries(PROPERTIES.map((name) => [name, [name]])),
  },
  required: ['nom_itineraire', 'geometry'],
  maxRows: 20_000,
} as const;

const coordinate = decimal(-1e8, 1e8);
const line = z.array(z.tuple([coordinate, coordinate], z.coerce.number().nullable()));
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

/** Files seldom say their projection, but no point can be taken for both of these. */
function segmentsOf(geometry: unknown) {
  const lines = geometrySchema.safeParse(geometry).data?.coordinates;
  if (!lines) throw new InvalidInput('Its geometry is not a line.');
  const points = lines.flat();
  const isProjected = points.every(([x, y]) => isLambert93([x, y]));
  if (!isProjected && points.some(([x, y]) => Math.abs(x) > 180 || Math.abs(y) > 90))
    throw new InvalidInput('Its line is neither in WGS 84 degrees nor in Lambert-93.');
  return lines.map((positions) =>
    positions.map(([x, y, ele]) => {
      const [lng, lat] = isProjected ? fromLambert93([x, y]) : [x, y];
      return { lat: roundDegrees(lat), lng: roundDegrees(lng), ele: possibleHeight(ele) };
    }),
  );
}

function routeOf(
  { geometry, properties: trail }: z.output<typeof featureSchema>,
  fileName: string,
): CatalogueRoute {
  const title = titleOf(trail.nom_itineraire, trail.name);
  if (!title) throw new InvalidInput('It has no nom_itineraire.');
  const activity = activityOf(trail.pratique);
  const measured = measureRide(segmentsOf(geometry), activity);
  const hours = decimal(0.1, LONGEST_DAY_H).safeParse(trail.duree).data;
  const climbM = decimal(0, 100_000).safeParse(
    String(trail.denivele_positif).replace(THOUSANDS_MARK, ''),
  ).data;
  // Where the trail says who numbered it, a copy of the file under another name gives no double.
  const producer = trail.producteur || trail.proprietaire || fileName;
  return {
    ...measured,
    key: String(trail.uuid || `${producer} ${trail.id_local || trail.eid || title}`),
    title: tidyTitle(title),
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

function createCollector(fileName: string) {
  const routes: CatalogueRoute[] = [];
  const skipped: string[] = [];
  const uses = new Map<string, number>();
  return {
    add(where: string, feature: z.output<typeof featureSchema>) {
      try {
        const route = routeOf(feature, fileName);
        uses.set(route.key, (uses.get(route.key) ?? 0) + 1);
        routes.push({ ...route, key: `${route.key} ${uses.get(route.key)}` });
      } catch (error) {
        if (!(error instanceof InvalidInput)) throw error;
        skipped.push(`${where}: ${inLanguage(error.message, 'en')}`);
      }
    },
    finish() {
      if (routes.length === 0)
        throw new InvalidInput(`This file holds no usable route. ${skipped[0] ?? ''}`.trim());
      return { routes, skipped };
    },
  };
}

/** Reads GeoJSON in the French open schema for trails. */
export function readTrailFeatures(fileName: string, bytes: Uint8Array) {
  const { add, finish } = createCollector(fileName);
  parse(bytes).forEach((feature, index) => add(`Feature ${index + 1}`, feature));
  return finish();
}

/** Reads the same as CSV, with each line in WKT. */
export async function readTrailTable(file: string) {
  const { add, finish } = createCollector(path.basename(file));
  for await (const rows of readRows(file, TRAIL_LAYOUT)) {
    for (const { line: number, cells } of rows) {
      const [, geometry] = attempt(() =>
        wktToGeoJSON(cells.geometry.toUpperCase().replace(/^SRID=\d+;/, '')),
      );
      add(`Line ${number}`, { geometry, properties: cells });
    }
  }
  return finish();
}
