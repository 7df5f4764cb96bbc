import type { WorldBox } from '@licol/domain/common/mercator';
import type { Tags } from '@licol/domain/paths/way';
import type { Pack } from '../../models/extractTables';
import type { PlaceRecord } from '../../models/placeRecords';
import type { Shape } from '../../utils/shapes';

export interface OsmFeature {
  /** `node`, `way` or `relation`. */
  osmType: string;
  id: number;
  tags: Tags;
  type: 'Point' | 'LineString' | 'MultiPolygon';
  /** One point, one line, or all the rings of an area. */
  shapes: Shape[];
}

export interface RouteRelation {
  id: number;
  tags: Tags;
  wayIds: number[];
  /** Those of them that are not on the main line, such as a variant or a detour. */
  sideWayIds?: number[];
}

export type OsmPlace = PlaceRecord & { bounds: WorldBox };

/** What some features add to the base map and to the places. */
export interface Drawn {
  count: number;
  packs: Pack[];
  places: OsmPlace[];
}

export interface Drawer {
  /** Is shown each batch of features, and gives what it has drawn since the last one. */
  draw(features: OsmFeature[]): Drawn[] | Promise<Drawn[]>;
  finish(): Iterable<Drawn> | AsyncIterable<Drawn>;
}

export interface Extract {
  dataDate: string | null;
  routes: RouteRelation[];
  /** In batches, with every point before the first line. */
  features: AsyncIterable<OsmFeature[]> | Iterable<OsmFeature[]>;
  /** One that reads the extract for itself. `features` then need not hold the areas. */
  drawer?: Drawer;
}
