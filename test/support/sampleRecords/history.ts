import { AT } from './when';

export async function addHistorySamples(add, ids) {
  const { horses: horseId, media: mediaId } = ids;
  await add('measurements', { horseId, kind: 'weight', takenAt: AT, value: 540 });
  await add('papers', { horseId, careEventId: ids.careEvents, mediaId, format: 'image' });
  await add('stableSheets', { horseId });
}
