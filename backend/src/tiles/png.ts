import { constants, crc32, deflateSync } from 'node:zlib';
import type { IndexedImage } from './palette';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_INDEXED = Buffer.from([8, 3, 0, 0, 0]);

function uint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...content: Uint8Array[]) {
  const body = Buffer.concat([Buffer.from(type), ...content]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
}

/** A square PNG. Neither sharp nor the canvas can be handed a palette. */
export function indexedPng(side: number, { palette, pixels }: IndexedImage): Uint8Array {
  // Each row starts with a zero, for "no filter".
  const rows = new Uint8Array(side * (side + 1));
  for (let y = 0; y < side; y++) rows.set(pixels.subarray(y * side, (y + 1) * side), y * (side + 1) + 1);
  // Copied, since a small Buffer would take the whole of Node's shared pool with it to the main thread.
  return new Uint8Array(
    Buffer.concat([
      SIGNATURE,
      ...chunk('IHDR', uint32(side), uint32(side), EIGHT_BIT_INDEXED),
      ...chunk('PLTE', palette),
      ...chunk('IDAT', deflateSync(rows, { strategy: constants.Z_RLE })),
      ...chunk('IEND'),
    ]),
  );
}
