import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { toPosition } from '@licol/domain/common/geo';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { comment, pathFrom, wholeFeed } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const { db, settings } = server.services;

async function importTrails(name: string, count: number, options = {}) {
  const features = range(count).map((number) => ({
    geometry: {
      type: 'LineString',
      coordinates: pathFrom({ lat: 10, lng: 10 }, [0, number * 10], [4000, 0]).map(toPosition),
    },
    properties: { nom_itineraire: `Sample trail ${number}`, producteur: 'Sample park', id_local: number + 1 },
  }));
  const file = path.join(settings.STORAGE_DIR, name);
  await writeFile(file, JSON.stringify({ features }));
  await importFile(db, file, options);
}
const feed = () => wholeFeed(server.guest, 'lat=10&lng=10');

test('a much smaller file needs --force, and a route that comes back has its likes and comments', async () => {
  await importTrails('trails.geojson', 33);
  await importTrails('trails.geojson', 30);
  const rider = await server.signUp();
  const { id } = (await feed()).at(-1);
  await rider.put(`/api/rides/${id}/like`);
  await comment(rider, id, 'Superb trail');

  await expect(importTrails('trails.geojson', 15)).rejects.toThrow(/rides fall from 30 to 15.*--force/);
  expect(await feed()).toHaveLength(30);

  for (const withdraw of [
    () => importTrails('trails.geojson', 15, { force: true }),
    () => removeSource(db, 'renamed.geojson'),
  ]) {
    await withdraw();
    expect((await feed()).map((ride) => ride.id)).not.toContain(id);
    for (const part of ['', '/comments', '/gpx'])
      expect((await rider.get(`/api/rides/${id}${part}`)).status).toBe(404);

    await importTrails('renamed.geojson', 30);
    expect((await feed()).at(-1)).toMatchObject({ id, likeCount: 1, commentCount: 1 });
    expect((await rider.get(`/api/rides/${id}/comments`)).body.items).toMatchObject([
      { body: 'Superb trail' },
    ]);
  }
});
