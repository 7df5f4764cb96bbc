import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { bilingual } from '@licol/domain/common/language';
import { isPdf, MAX_IMAGE_PIXELS } from '@licol/domain/common/media';
import sharp, { type Metadata } from 'sharp';
import { HttpError } from './httpError';
import type { Upload } from './uploads';

const LONGEST_SIDE = 2048;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];
/** Only a plain JPEG or PNG is read a few lines at a time. The others take up to 8 bytes for each pixel. */
const MAX_PIXELS_READ_WHOLE = 26_000_000;
const MAX_SIDE = 32_000;

const NOT_A_PHOTO = bilingual(
  'This file is not a readable image. Use JPEG, PNG or WebP.',
  'Ce fichier n’est pas une image lisible. Utilisez JPEG, PNG ou WebP.',
);
const NOT_A_DOCUMENT = bilingual(
  'This file is not a real PDF or a photo. Save or scan the document again.',
  'Ce fichier n’est ni un vrai PDF ni une photo. Enregistrez ou scannez à nouveau le document.',
);
const TOO_LONG = bilingual(
  `This image is over the limit of ${MAX_SIDE} pixels a side.`,
  `Cette image dépasse la limite de ${MAX_SIDE} pixels de côté.`,
);
const tooManyPixels = (limit: number) =>
  bilingual(
    `This image is over the limit of ${limit / 1e6} megapixels for its format. Send a smaller copy.`,
    `Cette image dépasse la limite de ${limit / 1e6} mégapixels pour son format. Envoyez une copie plus petite.`,
  );

// No image is read twice, so a cache would only hold memory and open files.
sharp.cache(false);

export interface MediaContent extends Pick<Upload, 'size' | 'content'> {
  contentType: string;
}

const startOf = ({ content }: Upload) =>
  typeof content === 'string' ? buffer(createReadStream(content, { end: 1023 })) : content;

function refuseOversized({ format, isProgressive, width, height }: Metadata) {
  const isReadInLines = (format === 'jpeg' || format === 'png') && !isProgressive;
  const limit = isReadInLines ? MAX_IMAGE_PIXELS : MAX_PIXELS_READ_WHOLE;
  if (width * height > limit) throw new HttpError(413, 'too_large', tooManyPixels(limit));
  if (Math.max(width, height) > MAX_SIDE) throw new HttpError(413, 'too_large', TOO_LONG);
}

/** Upright, resized, and without the metadata that says where it was taken. */
async function cleanPhoto({ content }: Upload): Promise<Buffer> {
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const metadata = await image.metadata();
  if (!PHOTO_FORMATS.includes(metadata.format)) throw new Error(`${metadata.format} is not a photo.`);
  refuseOversized(metadata);
  return image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** What is stored for an upload: a document's PDF as it is, and any image as a JPEG. */
export async function mediaContentOf(upload: Upload, kind: 'photo' | 'document'): Promise<MediaContent> {
  if (kind === 'document' && isPdf(await startOf(upload)))
    return { ...upload, contentType: 'application/pdf' };
  try {
    const content = await cleanPhoto(upload);
    return { content, size: content.length, contentType: 'image/jpeg' };
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(415, 'not_an_image', kind === 'document' ? NOT_A_DOCUMENT : NOT_A_PHOTO);
  }
}
