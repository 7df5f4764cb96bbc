import { haversineM } from '@licol/domain/common/geo';
import { fold } from '@licol/domain/common/text';
import { contactOf } from '@licol/domain/places/address';
import { categoriesOf, hasEquineEvidence } from '@licol/domain/places/placeRules';
import { intersection, partition, union } from 'es-toolkit/array';
import Flatbush from 'flatbush';
import { boundsOf, centreOf } from '../../utils/shapes';
import type { OsmFeature, OsmPlace } from './extract';

/** A node is often put at the gate, just outside the grounds of the same name. */
const SAME_NAME_WITHIN_M = 300;

export function placeOf({ osmType, id, tags, shapes }: OsmFeature): OsmPlace | null {
  const categories = categoriesOf(tags);
  if (categories.length === 0) return null;
  const bounds = boundsOf(shapes);
  return {
    sourceId: `${osmType}/${id}`,
    categories,
    name: tags.name ?? null,
    equine: !categories.includes('vet') || hasEquineEvidence(tags),
    bounds,
    ...centreOf(bounds),
    ...contactOf(tags),
  };
}

function isSamePlace(node: OsmPlace, area: OsmPlace): boolean {
  if (intersection(node.categories, area.categories).length === 0) return false;
  const { minX: x, minY: y } = node.bounds;
  const { minX, minY, maxX, maxY } = area.bounds;
  const isInside = x >= minX && x <= maxX && y >= minY && y <= maxY;
  if (!node.name || !area.name) return isInside;
  const [one, other] = [fold(node.name), fold(area.name)];
  return (
    (one.includes(other) || other.includes(one)) && (isInside || haversineM(node, area) < SAME_NAME_WITHIN_M)
  );
}

/** A place mapped both as a node and as an area is listed once, as the node, with what either says. */
export function mergeAreasIntoNodes(places: OsmPlace[]): void {
  const [nodes, areas] = partition(places, ({ sourceId }) => sourceId.startsWith('node/'));
  if (nodes.length === 0) return;
  const index = new Flatbush(nodes.length);
  for (const { bounds } of nodes) index.add(bounds.minX, bounds.minY);
  index.finish();

  for (const area of areas) {
    const { minX, minY, maxX, maxY } = area.bounds;
    const nearest = index.neighbors((minX + maxX) / 2, (minY + maxY) / 2, 5).map((at) => nodes[at]!);
    const node = nearest.find((candidate) => isSamePlace(candidate, area));
    if (!node) continue;
    area.absorbed = true;
    node.categories = union(node.categories, area.categories);
    node.equine ||= area.equine;
    for (const field of ['name', 'address', 'town', 'phone'] as const) node[field] ??= area[field];
  }
}
