import { stat } from 'node:fs/promises';
import { isOnEarth } from '@licol/domain/terrain/heights';
import { identity } from 'es-toolkit';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import { SetupError } from '../../config/settings';
import { fromLambert93, toLambert93 } from '../../utils/lambert93';
import type { Raster } from './raster';

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
/** EPSG's codes for Lambert-93 on each version of its datum, and with heights. They differ by centimetres. */
const LAMBERT_93_CODES = [2154, 9793, 9794, 5698, 5699];

function unreadable(error: unknown): never {
  throw new SetupError(`it is not a whole GeoTIFF file (${(error as Error).message ?? error}).`);
}

function projectionOf(image: GeoTIFFImage) {
  const keys = image.getGeoKeys() ?? {};
  if (keys.GTModelTypeGeoKey === GEOGRAPHIC_MODEL) return { project: identity, unproject: identity };
  const isLambert93 =
    LAMBERT_93_CODES.includes(keys.ProjectedCSTypeGeoKey) ||
    /lamb(ert)?.?93/i.test(`${keys.GTCitationGeoKey} ${keys.PCSCitationGeoKey}`);
  if (!isLambert93)
    throw new SetupError(
      'it must be in degrees or in Lambert-93. Convert it with "gdalwarp -t_srs EPSG:4326".',
    );
  return { project: toLambert93, unproject: fromLambert93 };
}

/** The library reads zeros past the end of a file, which would pass for sea level. */
async function refuseIfCut({ fileDirectory, isTiled }: GeoTIFFImage, file: string) {
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  const { size } = await stat(file);
  if (Array.from(offsets!, Number).some((offset, at) => offset + Number(lengths![at]) > size))
    unreadable('it ends too soon');
}

function rasterOf(image: GeoTIFFImage): Raster {
  if (image.getSamplesPerPixel() > 1 || image.getBitsPerSample() <= 8)
    throw new SetupError('it is a picture, and not a single band of heights.');
  const { project, unproject } = projectionOf(image);
  const [originX, originY] = image.getOrigin() as [number, number];
  const [stepX, stepY] = image.getResolution() as [number, number];
  const toMiddle = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  const noData = image.getGDALNoData();
  return {
    width: image.getWidth(),
    height: image.getHeight(),
    toCell(position) {
      const [x, y] = project(position);
      return [(x - originX) / stepX - toMiddle, (y - originY) / stepY - toMiddle];
    },
    toPosition: ([column, row]) =>
      unproject([originX + (column + toMiddle) * stepX, originY + (row + toMiddle) * stepY]),
    async read(window) {
      const values = await image.readRasters({ window, interleave: true }).catch(unreadable);
      return Float32Array.from(values).map((height) =>
        height !== noData && isOnEarth(height) ? height : NaN,
      );
    },
  };
}

/** The file stays open while `work` runs, and is read a window at a time, so it may be larger than memory. */
export async function withGeoTiff<Result>(file: string, work: (raster: Raster) => Promise<Result>) {
  const tiff = await fromFile(file).catch(unreadable);
  try {
    const raster = await tiff
      .getImage()
      .then((image) => refuseIfCut(image, file).then(() => rasterOf(image)))
      .catch((error: unknown) => (error instanceof SetupError ? Promise.reject(error) : unreadable(error)));
    return await work(raster);
  } finally {
    await tiff.close();
  }
}
