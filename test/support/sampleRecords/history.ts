import { AT, DAY } from './when';

export async function addHistorySamples(add, ids) {
  const { horses: horseId, media: mediaId } = ids;
  const episodeId = (await add('episodes', { horseId, title: 'Sample abscess', startedOn: DAY })).id;
  await add('journalEntries', { horseId, episodeId, notedAt: AT, notes: 'Sample note', mediaId });
  await add('measurements', { horseId, kind: 'weight', takenAt: AT, value: 540 });
  await add('expenses', {
    horseId,
    category: 'board',
    amount: '320.00',
    day: DAY,
    repeat: 'monthly',
    priceChanges: [{ from: '2030-01-01', amount: '340.00' }],
  });
  const importId = (
    await add('imports', { fileName: 'sample.csv', fingerprint: horseId, added: 0, completed: 1 })
  ).id;
  await add('importChanges', {
    importId,
    careEventId: ids.careEvents,
    before: { cost: null },
    filled: { cost: '85.50' },
  });
  await add('papers', { horseId, careEventId: ids.careEvents, mediaId, format: 'image' });
  await add('stableSheets', { horseId });
}
