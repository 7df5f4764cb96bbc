import type { Tile } from '@licol/domain/common/mercator';
import type { PlacedPatch } from '@licol/domain/terrain/heights';
import type { Queryable } from '../config/db';
import { coastlineIn, featuresIn, namedFeaturesIn, type MapFeature } from '../models/mapFeatures';
import { touchesExtract } from '../models/mapVersions';
import { patchesIn } from '../models/terrain';
import type { Shape } from '../utils/shapes';
import { pointsPerMetre, tileBox } from './frame';
import { heightGridReach } from './heightGrid';
import { placesBox } from './labels/placeNames';
import { LINE_LABEL_REACH } from './labels/placement';
import { LINE_TYPE, POINT_TYPE } from './labels/typefaces';
import { STROKE_REACH } from './pen';
import { COAST_REACH_M, FIRST_COAST_ZOOM } from './sea';
import { CONTOUR_INTERVALS_M } from './style';

export interface TileContent {
  features: MapFeature[];
  coastline: Shape[];
  places: MapFeature[];
  namedLines: MapFeature[];
  patches: PlacedPatch[];
  /** Contours over blank land would only make a kept area larger. */
  wantsContours: boolean;
}

export async function readTileContent(db: Queryable, tile: Tile): Promise<TileContent> {
  const { z } = tile;
  const around = (points: number, metres = 0) => tileBox(tile, points + metres * pointsPerMetre(tile));
  const namedLineKinds = Object.entries(LINE_TYPE).flatMap(([kind, { from }]) => (from <= z ? kind : []));
  const [features, coastline, places, namedLines, patches, wantsContours] = await Promise.all([
    featuresIn(db, z, around(STROKE_REACH)),
    z >= FIRST_COAST_ZOOM ? coastlineIn(db, around(STROKE_REACH, COAST_REACH_M)) : [],
    namedFeaturesIn(db, z, placesBox(tile), Object.keys(POINT_TYPE)),
    namedLineKinds.length > 0 ? namedFeaturesIn(db, z, around(LINE_LABEL_REACH), namedLineKinds) : [],
    z >= FIRST_COAST_ZOOM ? patchesIn(db, around(heightGridReach(z))) : [],
    z in CONTOUR_INTERVALS_M && touchesExtract(db, around(0)),
  ]);
  return {
    features,
    coastline: coastline.flatMap((feature) => feature.shapes),
    places,
    namedLines,
    patches,
    wantsContours,
  };
}
