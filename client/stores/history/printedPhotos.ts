import { SECOND } from '@licol/domain/common/time';
import type { JournalPhoto } from '@licol/domain/history/journal';
import { fromByteArray } from 'base64-js';
import { range } from 'es-toolkit/math';
import { withTimeout } from 'es-toolkit/promise';
import { logFailure } from '../../utils/failureLog';
import type { Media } from '../sync/media';

/** More would not pass as a mail's attachment. */
const MOST_PRINTED = 12;
const PHOTO_WAIT = 10 * SECOND;

/** The first, the last, and others evenly between. */
const spread = <Item>(items: readonly Item[], most: number) =>
  items.length <= most
    ? items
    : range(most).map((index) => items[Math.round((index * (items.length - 1)) / (most - 1))]!);

/** Each with its content inline, since the iPhone's printer cannot load a file. One that cannot be fetched is left out. */
export async function printedPhotos(media: Pick<Media, 'bytes'>, photos: readonly JournalPhoto[]) {
  const fetched = spread(photos, MOST_PRINTED).map(async ({ mediaId, notedAt }) => {
    try {
      const bytes = await withTimeout(() => media.bytes(mediaId), PHOTO_WAIT);
      return [{ notedAt, source: `data:image/jpeg;base64,${fromByteArray(bytes)}` }];
    } catch (error) {
      logFailure('episode.photo', error);
      return [];
    }
  });
  return (await Promise.all(fetched)).flat();
}
