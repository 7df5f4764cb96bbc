import { AT, DAY } from './when';

export async function addHistorySamples(add, ids) {
  const { horses: horseId, media: mediaId } = ids;
  const episodeId = (await add('episodes', { horseId, title: 'Sample abscess', startedOn: DAY })).id;
  await add('journalEntries', { horseId, episodeId, notedAt: AT, notes: 'Sample note', mediaId });
  await add('measurements', { horseId, kind: 'weight', takenAt: AT, value: 540 });
  await add('papers', { horseId, careEventId: ids.careEvents, mediaId, format: 'image' });
  await add('stableSheets', { horseId });
}
