import { toInstant } from '@licol/domain/common/time';
import type { PickedFile } from '../../device/pickers';
import type { Core } from '../core';
import type { Batch, Records } from '../sync/records';

export const EPISODE_PARTS = [
  'journalEntries',
  'careEvents',
  'treatments',
  'measurements',
  'papers',
] as const;

/** What a horse's new note or reading is most likely about. With two open, only the owner knows. */
export function soleOpenEpisodeId(records: Pick<Records, 'where'>, horseId: string) {
  const open = records.where('episodes', 'horseId', horseId).filter(({ endedOn }) => !endedOn);
  return open.length === 1 ? open[0]!.id : null;
}

export async function addJournalPhoto(
  { records, media, devices }: Pick<Core, 'records' | 'media' | 'devices'>,
  photo: PickedFile,
  horseId: string,
  episodeId = soleOpenEpisodeId(records, horseId),
) {
  const mediaId = await media.add(photo);
  const notedAt = toInstant(devices.clock.now());
  return records.create('journalEntries', { horseId, episodeId, mediaId, notedAt });
}

/** Puts records into an episode, or with null takes them out. Any that was deleted meanwhile is passed over. */
export function setEpisodeOf(
  batch: Batch,
  records: Pick<Records, 'get'>,
  recordIds: readonly string[],
  episodeId: string | null,
) {
  for (const id of recordIds) {
    const collection = EPISODE_PARTS.find((name) => records.get(name, id));
    if (collection) batch.update(collection, id, { episodeId });
  }
}
