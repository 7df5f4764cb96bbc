import { z } from 'zod';
import { id } from './fields';

export const MAX_MEDIA_BYTES = 20 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 110_000_000;

const MEDIA_PATH = '/api/media/';

export const mediaUrl = (mediaId: string) => MEDIA_PATH + mediaId;
export const mediaIdOf = (url: string) => url.slice(MEDIA_PATH.length);

export const isPdf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';

/** Photos live on our own server, so the phone never sends its token to another address. */
export const photoUrl = z
  .string()
  .toLowerCase()
  .refine((url) => url.startsWith(MEDIA_PATH) && id.safeParse(mediaIdOf(url)).success);
