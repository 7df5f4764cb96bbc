import type { WorldBox } from '@licol/domain/common/mercator';
import { DAY } from '@licol/domain/common/time';

export type Cell = string | number | boolean | Uint8Array | WorldBox | null;

/** Around the rows of a binary COPY. With CSV, a map import takes a sixth more processor time. */
export const COPY_HEADER = Buffer.from(`PGCOPY\n\xff\r\n${'\0'.repeat(9)}`, 'latin1');
export const COPY_TRAILER = Buffer.of(0xff, 0xff);

const LENGTH_BYTES = 4;
const BOX_BYTES = 32;
const MOST_BYTES_IN_A_CHARACTER = 3;
const DAY_ZERO = Date.parse('2000-01-01');

const writeText = (to: Buffer, at: number, text: string) => at + to.write(text, at);
const writeFloat = (to: Buffer, at: number, value: number) => to.writeDoubleBE(value, at);

/** By column type. Each returns where its value ends. */
const WRITERS = {
  text: writeText,
  json: writeText,
  float8: writeFloat,
  bool: (to: Buffer, at: number, value: boolean) => to.writeInt8(value ? 1 : 0, at),
  int2: (to: Buffer, at: number, value: number) => to.writeInt16BE(value, at),
  int4: (to: Buffer, at: number, value: number) => to.writeInt32BE(value, at),
  int8: (to: Buffer, at: number, value: number) => to.writeBigInt64BE(BigInt(value), at),
  date: (to: Buffer, at: number, day: string) => to.writeInt32BE((Date.parse(day) - DAY_ZERO) / DAY, at),
  box: (to: Buffer, at: number, { minX, minY, maxX, maxY }: WorldBox) =>
    [maxX, maxY, minX, minY].reduce((end, edge) => writeFloat(to, end, edge), at),
  bytea(to: Buffer, at: number, bytes: Uint8Array) {
    to.set(bytes, at);
    return at + bytes.length;
  },
};

export type ColumnType = keyof typeof WRITERS;

const mostBytesIn = (cell: Cell) =>
  typeof cell === 'string'
    ? cell.length * MOST_BYTES_IN_A_CHARACTER
    : cell instanceof Uint8Array
      ? cell.length
      : BOX_BYTES;

export const roomForRow = (cells: Cell[]) =>
  cells.reduce<number>((bytes, cell) => bytes + LENGTH_BYTES + mostBytesIn(cell), LENGTH_BYTES);

/** Makes the function that writes a row of these columns, and returns where it ends. */
export function rowWriter(types: ColumnType[]) {
  const writers = types.map((type) => WRITERS[type]);
  return (to: Buffer, at: number, cells: Cell[]) =>
    cells.reduce<number>(
      (start, cell, column) => {
        if (cell === null || cell === undefined) return to.writeInt32BE(-1, start);
        const end = writers[column]!(to, start + LENGTH_BYTES, cell as never);
        to.writeInt32BE(end - start - LENGTH_BYTES, start);
        return end;
      },
      to.writeInt16BE(cells.length, at),
    );
}
