import { readdirSync, readFileSync } from 'node:fs';
import { lineLengthM } from '@licol/domain/common/geo';
import { linesOf } from '@licol/domain/rides/shape';
import { countBy, sumBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { outsideData } from '../support/outsideData';
import { wholeFeed } from '../support/rides';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const rider = await server.signUp();

/** The plain sum between a file's points, read without the importer's parser or filter. */
function plainLengthM(file: string) {
  const degrees = (tag: string, name: string) => Number(new RegExp(`${name}=["'](.+?)["']`).exec(tag)[1]);
  return sumBy(file.split(/<(?:trkseg|rte)[\s>]/), (part) =>
    lineLengthM(
      (part.match(/<(trk|rte)pt[^>]+>/g) ?? []).map((tag) => [degrees(tag, 'lon'), degrees(tag, 'lat')]),
    ),
  );
}

test.each(readdirSync(outsideData('gpx')))(
  '%s imports with its length, or says that it has no line',
  async (name) => {
    const file = readFileSync(outsideData('gpx', name));
    const lengthM = plainLengthM(String(file));
    const { status, body } = await rider.upload('/api/rides/import', file);
    if (lengthM < 100)
      expect([status, body.error.message]).toEqual([
        422,
        expect.stringContaining('no line of at least 100 m'),
      ]);
    else expect(Math.abs(body.distanceM / lengthM - 1)).toBeLessThan(0.03);
  },
);

test('the Cévennes routes become credited, untrimmed rides that keep their likes when imported again', async () => {
  const path = outsideData('starter', 'routes-cevennes.geojson');
  await importFile(server.services.db, path);
  const feed = await wholeFeed(rider, 'lat=44.2&lng=3.6');
  expect(countBy(feed, ({ activity }) => activity)).toEqual({ horse: 2, cycling: 32, walking: 151 });

  const { features } = JSON.parse(readFileSync(path, 'utf8'));
  const sources = new Set(features.map(({ geometry }) => JSON.stringify(linesOf(geometry))));
  for (const { id } of feed) {
    const ride = (await server.guest.get(`/api/rides/${id}`)).body;
    expect(ride).toMatchObject({
      ownerId: null,
      credit: expect.stringContaining('Cévennes'),
      durationEstimated: true,
    });
    expect(ride.description).not.toMatch(/<\/?\w+|&\w+;/);
    expect(sources.has(JSON.stringify(linesOf(ride.track))), ride.title).toBe(true);
  }

  await rider.put(`/api/rides/${feed[0].id}/like`);
  await importFile(server.services.db, path);
  const again = await wholeFeed(rider, 'sort=popular');
  expect([again.length, again[0].id, again[0].likeCount]).toEqual([185, feed[0].id, 1]);
});
