import * as grid from '@licol/domain/common/grid';
import type { Tags } from '@licol/domain/paths/way';
import { newShape, type Shape } from '../../utils/shapes';
import type { OsmFeature, RouteRelation } from './extract';

// In a thread, each use of an import goes through a getter, which counts when it is made for every vertex.
const { gridX, gridY } = grid;

const WKB_TYPES: Record<number, OsmFeature['type']> = { 1: 'Point', 2: 'LineString', 6: 'MultiPolygon' };
const HAS_SRID = 0x2000_0000;
const COUNT_BYTES = 4;
const SIDE_ROLE = /@(alternat|excursion|approach|connection)/;

const afterHeader = (wkb: DataView, at: number) => at + (wkb.getUint32(at + 1, true) & HAS_SRID ? 9 : 5);

function readShape(wkb: DataView, start: number, vertices: number): Shape {
  const shape = newShape(vertices);
  for (let index = 0; index < shape.length; index += 2) {
    shape[index] = gridX(wkb.getFloat64(start + index * 8, true));
    shape[index + 1] = gridY(wkb.getFloat64(start + index * 8 + 8, true));
  }
  return shape;
}

const readLine = (wkb: DataView, at: number) => readShape(wkb, at + COUNT_BYTES, wkb.getUint32(at, true));

/** Straight into shapes: GeoJSON, with its array for each vertex, took half of an import's time. */
function readShapes(wkb: DataView, end: number, type: OsmFeature['type']): Shape[] {
  const start = afterHeader(wkb, 0);
  if (type !== 'MultiPolygon') return [type === 'Point' ? readShape(wkb, start, 1) : readLine(wkb, start)];
  const shapes = [];
  let at = start + COUNT_BYTES;
  while (at < end) {
    at = afterHeader(wkb, at);
    let rings = wkb.getUint32(at, true);
    for (at += COUNT_BYTES; rings > 0; rings--) {
      const ring = readLine(wkb, at);
      shapes.push(ring);
      at += COUNT_BYTES + ring.length * 8;
    }
  }
  return shapes;
}

const ESCAPED_OR_NOT_ASCII = /[\\\x80-\xff]/;

const decodeTags = (bytes: string): Tags =>
  JSON.parse(
    ESCAPED_OR_NOT_ASCII.test(bytes)
      ? Buffer.from(bytes, 'latin1').toString().replaceAll('\\\\', '\\')
      : bytes,
  );

/** Most features say only what thousands of others do, such as `building=yes`, and share one object. */
const COMMON_TAGS = { characters: 64, kept: 300 };
const commonTags = new Map<string, Tags>();

function parseTags(bytes: string): Tags {
  if (bytes.length > COMMON_TAGS.characters || bytes.includes('"name"')) return decodeTags(bytes);
  let tags = commonTags.get(bytes);
  if (!tags) {
    if (commonTags.size === COMMON_TAGS.kept) commonTags.clear();
    commonTags.set(bytes, (tags = decodeTags(bytes)));
  }
  return tags;
}

function scratchOf(length: number) {
  const buffer = new ArrayBuffer(length);
  return { bytes: Buffer.from(buffer), view: new DataView(buffer) };
}
let scratch = scratchOf(0);

/**
 * Reads a line of `osmium export -f pg`: geometry in hexadecimal, type, id, and tags with their backslashes doubled.
 * The line comes as Latin-1, a character for each byte, since so little of it needs decoding.
 */
export function parseFeature(line: string): OsmFeature {
  const [geometry, osmType, id, tags] = line.split('\t') as [string, string, string, string];
  if (scratch.bytes.length < geometry.length) scratch = scratchOf(geometry.length);
  const end = scratch.bytes.write(geometry, 'hex');
  const type = WKB_TYPES[scratch.bytes[1]!]!;
  const shapes = readShapes(scratch.view, end, type);
  return { osmType, id: Number(id), tags: parseTags(tags), type, shapes };
}

const unescapeOpl = (text: string) =>
  text.replace(/%([0-9a-f]+)%/g, (_, code: string) => String.fromCodePoint(parseInt(code, 16)));

const wayIdsOf = (members: string[]) =>
  members.filter((member) => member.startsWith('w')).map((member) => parseInt(member.slice(1)));

/** Reads an OPL line, such as `r7 Troute=horse,name=Le%20%Tour Mw1@,n2@guidepost`. */
export function parseRelation(line: string): RouteRelation {
  const [id, tags, members] = line.split(' ').map((field) => field.slice(1).split(','));
  return {
    id: Number(id),
    tags: Object.fromEntries(tags!.map((tag) => tag.split('=').map(unescapeOpl))),
    wayIds: wayIdsOf(members!),
    sideWayIds: wayIdsOf(members!.filter((member) => SIDE_ROLE.test(member))),
  };
}
