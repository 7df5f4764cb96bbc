import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bilingual } from '@licol/domain/common/language';
import { MAX_IMAGE_PIXELS } from '@licol/domain/common/media';
import sharp from 'sharp';
import { HttpError } from './httpError';

const LONGEST_SIDE = 2048;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

const notAPhoto = () =>
  new HttpError(
    415,
    'not_an_image',
    bilingual(
      'This file is not a readable image. Use JPEG, PNG or WebP.',
      'Ce fichier n’est pas une image lisible. Utilisez JPEG, PNG ou WebP.',
    ),
  );

const tooManyPixels = () =>
  new HttpError(
    413,
    'too_large',
    bilingual(
      `This image is over the limit of ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
      `Cette image dépasse la limite de ${MAX_IMAGE_PIXELS / 1e6} mégapixels.`,
    ),
  );

export const isPdf = (bytes: Buffer) => bytes.subarray(0, 5).toString('latin1') === '%PDF-';

/** Upright, resized, and without the metadata that says where it was taken. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  try {
    const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
    const { format, width, height } = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw notAPhoto();
    if (width * height > MAX_IMAGE_PIXELS) throw tooManyPixels();
    return await image
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw error instanceof HttpError ? error : notAPhoto();
  }
}

export const mediaRoot = (storageDir: string) => path.join(storageDir, 'media');
export const mediaFolder = (storageDir: string, ownerId: string) => path.join(mediaRoot(storageDir), ownerId);

export async function storeMediaFile(folder: string, mediaId: string, bytes: Buffer) {
  await mkdir(folder, { recursive: true });
  const partial = path.join(folder, `${randomUUID()}.part`);
  await writeFile(partial, bytes, { flush: true });
  await rename(partial, path.join(folder, mediaId));
}
