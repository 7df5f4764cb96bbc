import type { Tile } from '@licol/domain/common/mercator';
import type { Queryable } from '../config/db';
import { coastlineIn, featuresIn, namedFeaturesIn, type MapFeature } from '../models/mapFeatures';
import type { Shape } from '../utils/shapes';
import { pointsPerMetre, tileBox } from './frame';
import { placesBox } from './labels/placeNames';
import { LINE_LABEL_REACH } from './labels/placement';
import { LINE_TYPE, POINT_TYPE } from './labels/typefaces';
import { STROKE_REACH } from './pen';
import { COAST_REACH_M, FIRST_COAST_ZOOM } from './sea';

export interface TileContent {
  features: MapFeature[];
  coastline: Shape[];
  places: MapFeature[];
  namedLines: MapFeature[];
}

export async function readTileContent(db: Queryable, tile: Tile): Promise<TileContent> {
  const { z } = tile;
  const around = (points: number, metres = 0) => tileBox(tile, points + metres * pointsPerMetre(tile));
  const namedLineKinds = Object.entries(LINE_TYPE).flatMap(([kind, { from }]) => (from <= z ? kind : []));
  const [features, coastline, places, namedLines] = await Promise.all([
    featuresIn(db, z, around(STROKE_REACH)),
    z >= FIRST_COAST_ZOOM ? coastlineIn(db, around(STROKE_REACH, COAST_REACH_M)) : [],
    namedFeaturesIn(db, z, placesBox(tile), Object.keys(POINT_TYPE)),
    namedLineKinds.length > 0 ? namedFeaturesIn(db, z, around(LINE_LABEL_REACH), namedLineKinds) : [],
  ]);
  return {
    features,
    coastline: coastline.flatMap((feature) => feature.shapes),
    places,
    namedLines,
  };
}
