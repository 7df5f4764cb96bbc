import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { isOnEarth } from '@licol/domain/terrain/heights';
import { attempt } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { SetupError } from '../../config/settings';
import { windowReader, type Raster } from './raster';

const SIDES = [1201, 3601];
const LARGEST_BYTES = 30e6;
const VOIDS = [-32768, -32767, -9999];
const CORNER = /([NS])(\d\d)([EW])(\d{3})(?!\d)/i;

/** Radar misses steep faces and snow. Each void takes from the heights that bound it in its row and its column. */
function fillVoids(heights: Float32Array, side: number) {
  const sums = new Float32Array(heights.length);
  const weights = new Float32Array(heights.length);
  /** A wider gap is no void, but ground that was not surveyed. */
  const widest = side / 12;
  for (const [along, across] of [
    [1, side],
    [side, 1],
  ] as const) {
    for (let line = 0; line < side; line++) {
      for (let step = 0, known = -1; step < side; step++) {
        const after = heights[line * across + step * along]!;
        if (Number.isNaN(after)) continue;
        for (let gap = known + 1; gap < step && known >= 0 && step - known <= widest; gap++) {
          const at = line * across + gap * along;
          sums[at]! += heights[line * across + known * along]! / (gap - known) + after / (step - gap);
          weights[at]! += 1 / (gap - known) + 1 / (step - gap);
        }
        known = step;
      }
    }
  }
  weights.forEach((weight, at) => weight > 0 && (heights[at] = sums[at]! / weight));
}

function unzipped(zip: Uint8Array): [string, Uint8Array] {
  const [, files] = attempt(() =>
    unzipSync(zip, {
      filter: ({ name, originalSize }) =>
        /(^|\/)[^./][^/]*\.hgt$/i.test(name) && originalSize <= LARGEST_BYTES,
    }),
  );
  if (!files) throw new SetupError('it is not a whole zip file.');
  const [only, ...others] = Object.entries(files);
  if (!only || others.length > 0) throw new SetupError('it must hold one .hgt file.');
  return only;
}

/** SRTM: a square degree of big-endian metres, in rows from the north, named for its south-west corner. */
export async function readHgt(file: string): Promise<Raster> {
  if ((await stat(file)).size > LARGEST_BYTES) throw new SetupError('it is larger than any SRTM file.');
  const content = await readFile(file);
  const [name, bytes] = /\.zip$/i.test(file) ? unzipped(content) : [file, content];
  const [, northOrSouth = '', lat, eastOrWest = '', lng] = CORNER.exec(path.basename(name)) ?? [];
  const south = Number(lat) * (/s/i.test(northOrSouth) ? -1 : 1);
  const west = Number(lng) * (/w/i.test(eastOrWest) ? -1 : 1);
  if (!(Math.abs(south + 0.5) < 85 && Math.abs(west + 0.5) < 180))
    throw new SetupError('its name must give its south-west corner, as in N45E005.hgt.');
  const side = SIDES.find((count) => 2 * count * count === bytes.length);
  if (!side) throw new SetupError('it seems cut: an SRTM file holds 1201 or 3601 rows of as many heights.');

  const view = new DataView(bytes.buffer, bytes.byteOffset);
  let impossible = 0;
  const heights = new Float32Array(side * side).map((_, at) => {
    const height = view.getInt16(2 * at);
    if (isOnEarth(height)) return height;
    if (!VOIDS.includes(height)) impossible++;
    return NaN;
  });
  if (impossible > side) throw new SetupError('its heights are not on the Earth, as in a renamed .bil file.');
  fillVoids(heights, side);
  return {
    width: side,
    height: side,
    toCell: (position) => [(position[0] - west) * (side - 1), (south + 1 - position[1]) * (side - 1)],
    toPosition: ([column, row]) => [west + column / (side - 1), south + 1 - row / (side - 1)],
    read: windowReader(heights, side),
  };
}
