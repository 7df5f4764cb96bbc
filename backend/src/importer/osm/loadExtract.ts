import { toLatLng } from '@licol/domain/common/geo';
import { LOCALITY_KINDS } from '@licol/domain/places/search';
import type { Queryable } from '../../config/db';
import { SetupError } from '../../config/settings';
import { replaceCatalogue } from '../../models/catalogue';
import type { Counts, Dataset } from '../../models/datasets';
import { createExtractTables } from '../../models/extractTables';
import { replacePlaces } from '../../models/placeRecords';
import { fillInTowns, type NamedPoint } from '../../places/nearestTown';
import { positionAt } from '../../utils/shapes';
import { createDrawer } from './drawer';
import type { Drawn, Extract, OsmFeature, OsmPlace } from './extract';
import { mergeAreasIntoNodes } from './osmPlaces';
import { relationRides } from './relationRides';
import { createWayReader } from './wayReader';

export async function loadExtract(
  transaction: Queryable,
  dataset: Dataset,
  { dataDate, routes, features, drawer = createDrawer() }: Extract,
  onProgress?: (step: string) => void,
): Promise<Counts> {
  const tables = await createExtractTables(transaction, dataset, dataDate);
  const wayReader = createWayReader(routes);
  const places: OsmPlace[] = [];
  const towns: NamedPoint[] = [];
  const counts = { 'map features': 0, 'pieces of path': 0, 'pieces of road': 0 };

  function addDrawn(drawn: Drawn) {
    counts['map features'] += drawn.count;
    drawn.packs.forEach(tables.addPack);
    places.push(...drawn.places);
  }

  function addNodeOrWay({ type, id, tags, shapes }: OsmFeature) {
    if (type === 'Point') {
      wayReader.noteNode(tags, shapes[0]!);
      const kind = LOCALITY_KINDS.find((known) => known === tags.place);
      if (!kind || !tags.name) return;
      const locality = { nodeId: id, kind, name: tags.name, ...toLatLng(positionAt(shapes[0]!, 0)) };
      tables.addLocality(locality);
      if (kind !== 'hamlet') towns.push(locality);
    } else if (type === 'LineString') {
      const way = wayReader.read(id, tags, shapes[0]!);
      if (!way) return;
      tables.addWay(way);
      counts[way.isPath ? 'pieces of path' : 'pieces of road']++;
    }
  }

  async function finishMap() {
    await tables.attachWays();
    for await (const drawn of drawer.finish()) {
      addDrawn(drawn);
      await tables.sendFullBatches();
    }
    if (counts['map features'] + places.length === 0)
      throw new SetupError('it holds nothing to show on a map.');
    // A PBF file that is cut between two blocks reads without an error.
    if (dataset.hadWays && counts['pieces of path'] + counts['pieces of road'] === 0)
      throw new SetupError('it seems cut, since it no longer holds any path or road.');
    await tables.attachMap();
  }

  for await (const batch of features) {
    batch.forEach(addNodeOrWay);
    (await drawer.draw(batch)).forEach(addDrawn);
    await tables.sendFullBatches();
    onProgress?.(`${counts['map features']} features read`);
  }

  onProgress?.('building indexes and rides');
  await tables.finishWays();
  const found = await relationRides(transaction, routes);
  // This thread measures the rides, while the other draws on and PostgreSQL builds the indexes.
  const underWay = [finishMap(), replaceCatalogue(transaction, dataset.id, found)] as const;
  const [, rides] = await Promise.all(underWay).finally(() => Promise.allSettled(underWay));
  mergeAreasIntoNodes(places);
  fillInTowns(places, towns);
  return {
    ...counts,
    'towns and villages': towns.length,
    places: await replacePlaces(transaction, dataset.id, [places]),
    rides,
  };
}
