import { toLatLng } from '@licol/domain/common/geo';
import { LOCALITY_KINDS } from '@licol/domain/places/search';
import type { Queryable } from '../../config/db';
import { SetupError } from '../../config/settings';
import type { Dataset } from '../../models/datasets';
import { createExtractTables } from '../../models/extractTables';
import { replacePlaces } from '../../models/placeRecords';
import { fillInTowns, type NamedPoint } from '../../utils/nearestTown';
import type { Counts } from '../importSource';
import { drawingsOf, shapesOf } from './baseMap';
import type { Extract, OsmFeature } from './extract';
import { mergeAreasIntoNodes, placeOf, type OsmPlace } from './osmPlaces';
import { createPacker } from './packer';
import { createWayReader } from './wayReader';

export async function loadExtract(
  transaction: Queryable,
  dataset: Dataset,
  { dataDate, routes, features }: Extract,
  onProgress?: (step: string) => void,
): Promise<Counts> {
  const tables = await createExtractTables(transaction, dataset, dataDate);
  const wayReader = createWayReader(routes);
  const packer = createPacker(tables.addPack);
  const places: OsmPlace[] = [];
  const towns: NamedPoint[] = [];
  const counts = { 'map features': 0, 'pieces of path': 0, 'pieces of road': 0 };

  function add(feature: OsmFeature) {
    const { geometry, properties: tags } = feature;
    const shapes = shapesOf(geometry);
    const drawings = drawingsOf(feature, shapes);
    drawings.forEach(packer.add);
    if (drawings.length > 0) counts['map features']++;
    const place = placeOf(feature, shapes);
    if (place) places.push(place);

    if (geometry.type === 'Point') {
      wayReader.noteNode(tags, shapes[0]!);
      const kind = LOCALITY_KINDS.find((known) => known === tags.place);
      if (!kind || !tags.name) return;
      const locality = { nodeId: tags['@id'], kind, name: tags.name, ...toLatLng(geometry.coordinates) };
      tables.addLocality(locality);
      if (kind !== 'hamlet') towns.push(locality);
    } else if (geometry.type === 'LineString') {
      const way = wayReader.read(tags['@id'], tags, shapes[0]!);
      if (!way) return;
      tables.addWay(way);
      counts[way.isPath ? 'pieces of path' : 'pieces of road']++;
    }
  }

  for await (const batch of features) {
    batch.forEach(add);
    await tables.sendFullBatches();
    onProgress?.(`${counts['map features']} features read`);
  }
  if (counts['map features'] + places.length === 0)
    throw new SetupError('it holds nothing to show on a map.');
  packer.finish();

  onProgress?.('building indexes');
  await tables.attach();
  mergeAreasIntoNodes(places);
  fillInTowns(places, towns);
  await replacePlaces(transaction, dataset.id, places);
  return {
    ...counts,
    'towns and villages': towns.length,
    places: places.filter(({ absorbed }) => !absorbed).length,
  };
}
