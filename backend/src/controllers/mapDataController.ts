import { fromWorld, type WorldBox } from '@licol/domain/common/mercator';
import type { Credit, MapData } from '@licol/domain/places/dataset';
import { groupBy, sumBy } from 'es-toolkit';
import type { RequestHandler } from 'express';
import { listDatasets } from '../models/datasets';
import type { Services } from '../services';

/** The world's towns and outlines, which come with every server. */
const BUILT_IN_CREDITS: Credit[] = [
  { credit: 'GeoNames', licence: 'CC-BY-4.0', files: [] },
  { credit: 'Insee, DGFiP: French postcodes', licence: 'etalab-2.0', files: [] },
  { credit: 'Natural Earth', licence: 'Public domain', files: [] },
];

function inDegrees({ minX, minY, maxX, maxY }: WorldBox) {
  const { lat: north, lng: west } = fromWorld({ x: minX, y: minY });
  const { lat: south, lng: east } = fromWorld({ x: maxX, y: maxY });
  return { west, south, east, north };
}

export const mapDataController =
  ({ db }: Services): RequestHandler =>
  async (_request, response) => {
    const datasets = await listDatasets(db);
    const byCredit = Object.values(groupBy(datasets, ({ credit, licence }) => `${credit} ${licence}`));
    const credits = byCredit.map((files) => {
      const { credit, licence } = files[0]!;
      return { credit, licence, files: files.map(({ name }) => name) };
    });
    response.json({
      revision: sumBy(datasets, ({ revision }) => revision),
      regions: datasets.flatMap(({ name, bounds, dataDate, sample }) =>
        bounds ? [{ name, bounds: inDegrees(bounds), dataDate, sample }] : [],
      ),
      credits: [...credits, ...BUILT_IN_CREDITS],
    } satisfies MapData);
  };
