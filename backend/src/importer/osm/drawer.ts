import type { Pack } from '../../models/extractTables';
import { drawingsOf } from './baseMap';
import type { Drawn, OsmFeature } from './extract';
import { placeOf } from './osmPlaces';
import { createPacker } from './packer';

/** The part of an import that needs nothing but the features themselves, and so can run on another thread. */
export function createDrawer() {
  const packs: Pack[] = [];
  const packer = createPacker((pack) => packs.push(pack));
  return {
    draw(features: OsmFeature[]): Drawn[] {
      const drawings = features.map(drawingsOf).filter(({ length }) => length > 0);
      for (const levels of drawings) levels.forEach(packer.add);
      const places = features.map(placeOf).filter((place) => place !== null);
      return [{ count: drawings.length, packs: packs.splice(0), places }];
    },
    finish(): Drawn[] {
      packer.finish();
      return [{ count: 0, packs, places: [] }];
    },
  };
}
