import type { Position } from '@licol/domain/common/geo';
import type { Tags } from '@licol/domain/paths/way';

export type OsmGeometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** As `osmium export` writes it. */
export interface OsmFeature {
  geometry: OsmGeometry;
  properties: Tags & { '@type': 'node' | 'way' | 'relation'; '@id': number };
}

export interface RouteRelation {
  id: number;
  tags: Tags;
  wayIds: number[];
}

export interface Extract {
  dataDate: string | null;
  routes: RouteRelation[];
  /** In batches, with every point before the first line. */
  features: AsyncIterable<OsmFeature[]> | Iterable<OsmFeature[]>;
}
