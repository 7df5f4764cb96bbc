import { readFileSync } from 'node:fs';
import { parseTrackFile } from '@licol/domain/rides/trackFile';
import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());
const rider = await server.signUp();

const sample = (name: string) => readFileSync(`test/samples/tracks/${name}`);
const importFile = (file, fields = {}) => rider.upload('/api/rides/import', file, fields);
const gpx = (content: string) => `<gpx xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
const time = (second: number) => new Date(Date.UTC(2020, 4, 1, 8, 0, second)).toISOString();
const track = (count: number, inside: (index: number) => string) =>
  `<trk><trkseg>${range(count)
    .map((index) => `<trkpt lat="${(48 + index * 1.31e-5).toFixed(7)}" lon="2">${inside(index)}</trkpt>`)
    .join('')}</trkseg></trk>`;

test.each([
  ['segments-repeat.gpx', { distanceM: 900, durationS: 540, durationEstimated: false }],
  ['height-spike.gpx', { distanceM: 900, elevationGainM: 0 }],
  [
    'clock-jumps-years.gpx',
    { durationS: 552, durationEstimated: true, startedAt: '2026-06-01T08:00:00.000Z' },
  ],
  ['route-and-stub.gpx', { distanceM: 1500, tracks: [] }],
  ['route.kml', { distanceM: 900, title: 'Sample ride' }],
  ['route.kmz', { distanceM: 900, title: 'Sample ride' }],
])('%s gives %j', async (name, figures) => {
  expect((await importFile(sample(name))).body).toMatchObject(figures);
});

test('tracks that were added up are listed, and one can be chosen', async () => {
  const file = sample('two-variants.gpx');
  expect((await importFile(file)).body.tracks).toEqual([
    { name: 'Sample short way', distanceM: 2000 },
    { name: 'Sample long way', distanceM: 3000 },
  ]);
  expect((await importFile(file, { track: '1' })).body).toMatchObject({
    title: 'Sample long way',
    distanceM: 3000,
  });
  expect((await importFile(file, { track: '2' })).status).toBe(422);
});

test('a recorded KML keeps its times and pins, and leaves out its areas', async () => {
  const { body } =
    await importFile(`<kml xmlns:gx="http://www.google.com/kml/ext/2.2"><Document><name>Gué & pré</name>
    <Placemark><name>Ford</name><Point><coordinates> 2,48.002,0 </coordinates></Point></Placemark>
    <Placemark><Polygon><LinearRing><coordinates>2,48 3,48 3,49 2,48</coordinates></LinearRing></Polygon></Placemark>
    <Placemark><gx:Track><when>${time(0)}</when><when>${time(300)}</when>
      <gx:coord>2 48 100</gx:coord><gx:coord>2 48.004497 120</gx:coord></gx:Track></Placemark></Document></kml>`);
  expect(body).toMatchObject({ title: 'Gué & pré', distanceM: 500, durationS: 300, elevationGainM: 20 });
  expect((await rider.get(`/api/rides/${body.id}/source`)).body.waypoints).toEqual([
    { lat: 48.002, lng: 2, name: 'Ford' },
  ]);
});

test('the owner’s export gives back every point and waypoint, and nobody else’s has a waypoint or a time', async () => {
  const file = gpx(
    '<wpt lat="48.0001" lon="2"><ele>90</ele><name>Yard &lt;1&gt;</name><desc>Tap</desc><sym>Flag</sym></wpt>' +
      track(
        1206,
        (index) => `<ele>${100 + (index % 7) / 10}</ele><time>${time(index)}</time><speed>1.46</speed>`,
      ),
  );
  const url = `/api/rides/${(await importFile(file)).body.id}`;
  const [given, returned] = [file, String((await rider.get(`${url}/gpx`)).body)].map(parseTrackFile);
  expect(returned.tracks[0].segments[0]).toHaveLength(1206);
  expect(returned.tracks[0].segments).toEqual(given.tracks[0].segments);
  expect(returned.waypoints).toEqual([
    { lat: 48.0001, lng: 2, ele: 90, name: 'Yard <1>', description: 'Tap', symbol: 'Flag' },
  ]);
  await rider.patch(url, { visibility: 'public' });
  expect(String((await server.guest.get(`${url}/gpx`)).body)).not.toMatch(/<wpt|<time|speed>/);
});

test('a file with an untimed track first is dated by its timed one', async () => {
  const { body } = await importFile(
    gpx(track(100, () => '') + track(100, (index) => `<time>${time(index)}</time>`)),
  );
  expect(body).toMatchObject({ startedAt: time(0), durationEstimated: true });
});

test.each([
  ['cut short', sample('height-spike.gpx').subarray(0, 700), /not a readable GPX.*line 9/],
  ['nested without end', gpx('<a>'.repeat(50) + '</a>'.repeat(50)), /not a readable/],
  ['a zip of something else', zipSync({ 'notes.txt': strToU8('hay') }), /not a readable/],
  [
    'a KMZ that unpacks past the limit',
    zipSync({ 'doc.kml': new Uint8Array(21 * 2 ** 20) }, { level: 1 }),
    /Unpacked/,
  ],
  ['of too many points', gpx(track(100_001, () => '')), /100,000 points/],
])('a file that is %s is refused with the reason', async (_, file, reason) => {
  expect(await importFile(file)).toMatchObject({
    status: 422,
    body: { error: { message: expect.stringMatching(reason) } },
  });
});

test('a file of 1.49 million tags fits a thread’s memory, and is published, read and exported', async () => {
  const { status, body } = await importFile(gpx(track(99_000, () => '<a/>'.repeat(13))));
  expect(status).toBe(201);
  const url = `/api/rides/${body.id}`;
  await rider.patch(url, { visibility: 'public' });
  expect(
    Number(
      (await server.guest.get(url, undefined, { 'Accept-Encoding': 'identity' })).headers.get(
        'content-length',
      ),
    ),
  ).toBeLessThan(5e6);
  expect(String((await rider.get(`${url}/gpx`)).body).match(/<trkpt/g).length).toBe(99_000);
});
