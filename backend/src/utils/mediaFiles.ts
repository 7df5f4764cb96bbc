import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Media } from '../models/media';
import { unlessMissing } from './storageFaults';
import type { Upload } from './uploads';

export const mediaRoot = (storageDir: string) => path.join(storageDir, 'media');
export const mediaFolder = (storageDir: string, ownerId: string) => path.join(mediaRoot(storageDir), ownerId);
export const mediaFile = (storageDir: string, { ownerId, id }: Media) =>
  path.join(mediaFolder(storageDir, ownerId), id);

/** False when the file is missing or cut, as after a restore of the database alone. */
export const isStoredWhole = async (storageDir: string, media: Media) =>
  (await unlessMissing(stat(mediaFile(storageDir, media))))?.size === media.bytes;

async function* chunksOf(content: Upload['content']) {
  yield* typeof content === 'string' ? createReadStream(content) : [content];
}

export async function storeMediaFile(storageDir: string, media: Media, content: Upload['content']) {
  const folder = mediaFolder(storageDir, media.ownerId);
  await mkdir(folder, { recursive: true });
  const partial = path.join(folder, `${randomUUID()}.part`);
  try {
    await writeFile(partial, chunksOf(content), { flush: true });
    await rename(partial, mediaFile(storageDir, media));
  } catch (error) {
    await rm(partial, { force: true });
    throw error;
  }
}

/** A file that is missing stays so, until a phone sends it again. */
export async function copyMediaFile(storageDir: string, from: Media, to: Media) {
  if (await isStoredWhole(storageDir, from))
    await storeMediaFile(storageDir, to, mediaFile(storageDir, from));
}
