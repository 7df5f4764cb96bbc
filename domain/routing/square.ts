import type { LatLng } from '../common/geo';
import { WORLD_UNITS, type GridLine, type GridPoint } from '../common/grid';
import { boxAround, tilesIn, type Tile } from '../common/mercator';
import type { Obstacle } from '../paths/way';
import type { LocalityKind } from '../places/search';
import { SQUARE_UNITS, SQUARE_ZOOM, squareKey } from '../terrain/heights';
import type { WayTraits } from './wayCost';

export const SQUARE_TYPE = 'application/vnd.licol.square';
/** "LSQ1". Phones keep squares, so a new layout needs a new mark and a reader for this one. */
const FORMAT_MARK = 0x3151_534c;

export interface Town extends LatLng {
  /** As in a search result. */
  id: string;
  kind: LocalityKind;
  name: string;
}

/** An edge is a stretch of one way between two nodes, with no junction or obstacle in between. */
const COLUMNS = {
  nodeX: Int32Array,
  nodeY: Int32Array,
  isOnBusyRoad: Uint8Array,
  /** The ends of edges that leave the square. Other squares hold them too, and are joined there. */
  borderNodes: Int32Array,
  from: Int32Array,
  to: Int32Array,
  lengthM: Float32Array,
  steepCost: Uint16Array,
  /** 1 for a straight edge that another way or another square may hold too. */
  mayHaveTwin: Uint8Array,
  wayId: Float64Array,
  /** Indexes into the tables of the header. */
  traitsIndex: Uint16Array,
  nameIndex: Uint16Array,
  /** By edge, and one more: where its `bends` begin. */
  firstBend: Int32Array,
  /** The vertices within edges, each as a step in x and y from the one before. */
  bends: Int16Array,
  /** A `HeightPatch`, or empty. */
  heights: Uint16Array,
};

export type ColumnName = keyof typeof COLUMNS;
export const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];

export interface SquareHeader {
  x: number;
  y: number;
  traits: WayTraits[];
  names: (string | null)[];
  obstacles: (Obstacle & { node: number })[];
  towns: Town[];
}

/** The ways, heights and towns of one square of the map, open to riders or not. */
export type Square = SquareHeader & { [Name in ColumnName]: InstanceType<(typeof COLUMNS)[Name]> };

const PREFIX_BYTES = 4 * (2 + COLUMN_NAMES.length);
const aligned = (bytes: number) => Math.ceil(bytes / 8) * 8;

/** Where each column begins, and last where the square ends. */
function offsetsOf(headerBytes: number, lengths: number[]) {
  const offsets = [aligned(PREFIX_BYTES + headerBytes)];
  COLUMN_NAMES.forEach((name, at) =>
    offsets.push(aligned(offsets[at]! + lengths[at]! * COLUMNS[name].BYTES_PER_ELEMENT)),
  );
  return offsets;
}

export function encodeSquare(header: SquareHeader, columns: Record<ColumnName, ArrayLike<number>>) {
  const json = new TextEncoder().encode(JSON.stringify(header));
  const lengths = COLUMN_NAMES.map((name) => columns[name].length);
  const offsets = offsetsOf(json.length, lengths);
  const bytes = new Uint8Array(offsets.at(-1)!);
  new Uint32Array(bytes.buffer).set([FORMAT_MARK, json.length, ...lengths]);
  bytes.set(json, PREFIX_BYTES);
  COLUMN_NAMES.forEach((name, at) => new COLUMNS[name](bytes.buffer, offsets[at]).set(columns[name]));
  return bytes;
}

/** Null for bytes that are not a whole square. The columns are views of them, so this takes next to no time. */
export function decodeSquare(bytes: Uint8Array): Square | null {
  if (bytes.length < PREFIX_BYTES) return null;
  const whole = (bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes)) as Uint8Array<ArrayBuffer>;
  const { buffer, byteOffset } = whole;
  const [mark, headerBytes = 0, ...lengths] = new Uint32Array(buffer, byteOffset, PREFIX_BYTES / 4);
  const offsets = offsetsOf(headerBytes, lengths);
  if (mark !== FORMAT_MARK || offsets.at(-1) !== bytes.length) return null;
  const json = new TextDecoder().decode(whole.subarray(PREFIX_BYTES, PREFIX_BYTES + headerBytes));
  const columns = COLUMN_NAMES.map((name, at) => [
    name,
    new COLUMNS[name](buffer, byteOffset + offsets[at]!, lengths[at]),
  ]);
  return { ...(JSON.parse(json) as SquareHeader), ...Object.fromEntries(columns) } as Square;
}

export function lineOfEdge({ nodeX, nodeY, from, to, firstBend, bends }: Square, edge: number): number[] {
  let x = nodeX[from[edge]!]!;
  let y = nodeY[from[edge]!]!;
  const line = [x, y];
  for (let at = firstBend[edge]!; at < firstBend[edge + 1]!; at += 2) {
    line.push((x += bends[at]!), (y += bends[at + 1]!));
  }
  line.push(nodeX[to[edge]!]!, nodeY[to[edge]!]!);
  return line;
}

export const squareHolding = ({ x, y }: GridPoint): Tile => ({
  z: SQUARE_ZOOM,
  x: (x / SQUARE_UNITS) | 0,
  y: (y / SQUARE_UNITS) | 0,
});

export const squaresAround = (centre: LatLng, radiusM: number) =>
  tilesIn(boxAround(centre, radiusM), SQUARE_ZOOM);

/** The squares that a line may pass through. */
export function squaresAlong(line: GridLine): Tile[] {
  const tiles = new Map<number, Tile>();
  const indexAt = (at: number) => Math.floor(line[at]! / SQUARE_UNITS);
  for (let at = 2; at < line.length; at += 2) {
    if (at > 2 && indexAt(at) === indexAt(at - 2) && indexAt(at + 1) === indexAt(at - 1)) continue;
    const [xs, ys] = [at, at + 1].map((end) => [line[end - 2]! / WORLD_UNITS, line[end]! / WORLD_UNITS]);
    const box = {
      minX: Math.min(...xs!),
      minY: Math.min(...ys!),
      maxX: Math.max(...xs!),
      maxY: Math.max(...ys!),
    };
    for (const tile of tilesIn(box, SQUARE_ZOOM)) tiles.set(squareKey(tile.x, tile.y), tile);
  }
  return [...tiles.values()];
}

export const squareAddress = ({ x, y }: Tile) => `/squares/${x}/${y}`;
