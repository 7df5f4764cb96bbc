import { lineLengthM, nearestOnLine, toLatLng } from '@licol/domain/common/geo';
import { DAY, dayOf } from '@licol/domain/common/time';
import { editablePoints } from '@licol/domain/map/editablePoints';
import { wholeSince } from '@licol/domain/map/offlineArea';
import { notesShown, SHARED_FOR_DAYS } from '@licol/domain/map/pathNote';
import { toFollow } from '@licol/domain/map/savedLoop';
import { steeringOn } from '@licol/domain/map/steering';
import { afterAll, expect, test } from 'vitest';
import { removeSource } from '../../backend/src/importer/importSource';
import { startKeepingApp, until } from '../support/keepingApp';
import { emptySite } from '../support/routingSite';
import { startTestServer } from '../support/server';
import { square } from '../support/sketchedMap';

const server = await startTestServer();
afterAll(() => server.close());

const TRACK = { highway: 'track' };

/** A phone at the origin of an empty site. Spots are metres east and north. */
async function startOnSite() {
  const site = emptySite(server);
  const at = (spot: number[]) => toLatLng(site.position(spot));
  const phone = await startKeepingApp(server, { position: at([0, 0]), permissions: { location: 'granted' } });
  const { app } = phone;
  const today = () => dayOf(app.devices.clock.now(), app.devices.clock.zone());
  const list = (name) => app.stores.records.list(name);
  const rules = (): any => ({
    mode: 'horse',
    ...steeringOn(today(), list('pathNotes'), list('avoidedPaths')),
  });
  return {
    ...site,
    ...phone,
    at,
    today,
    rules,
    ride: (...spots: number[][]) => app.replay({ route: spots.map(at), speedKmh: 18, noiseM: 1 }),
    findLoops: (distance: number) => app.stores.router.loops({ ...rules(), ...at([0, 0]), distance }),
    followed: () => app.stores.recorder.state.getState().follow,
    guidance: () => app.stores.guide.state.getState().guidance,
    notes: () =>
      notesShown(list('pathNotes'), app.stores.pathNotes.shared.getState().notes, list('noteVotes'), today()),
  };
}

test('a kept area gives the server’s loops and its towns with no signal, and takes up a closure unasked', async () => {
  const { app, at, node, way, load, loops, keep, kept, findLoops, rules } = await startOnSite();
  const ring = way(TRACK, ...square(1000));
  const towns = ['Crec’h Allot', 'L’Isle-Adam', 'Lannion'];
  await load(ring, ...towns.map((name, index) => node({ place: 'village', name }, [3000 * index, 0])));
  const id = await keep(at([0, 0]));
  await kept(id);
  app.setOnline(false);
  await app.reopen();

  const { items, missing } = await findLoops(4000);
  expect([items.length, missing]).toEqual([1, []]);
  expect(items).toEqual((await loops(4000)).items);
  const found = async (typed) => (await app.stores.mapLookup.phone.search(typed, null)).items[0]?.name;
  expect(await Promise.all(['crech allot', 'lisle adam', 'lannion 22'].map(found))).toEqual(towns);

  await removeSource(server.services.db, `Sample ${ring.id}`);
  await load(way(TRACK, ...square(1000).slice(1)), way({ ...TRACK, horse: 'no' }, [0, 0], [1000, 0]));
  await app.stores.queries.invalidateQueries();
  app.setOnline(true);
  await until(async () => (await app.stores.router.check(items[0], rules())).closedM > 0);
  await until(() => app.stores.offlineAreas.hasLatestWays(id));
  app.setOnline(false);
  await app.reopen();
  expect(await app.stores.router.check(items[0], rules())).toMatchObject({ closedM: 1000, missing: [] });
  expect((await findLoops(4000)).items).toEqual([]);
});

test('an area outside the regions knows it, and a refresh with no signal leaves it whole', async () => {
  const { app, at, keep, kept, areaOf, files } = await startOnSite();
  const id = await keep(at([0, 0]));
  await kept(id);
  const [before, count] = [areaOf(id), files.size];
  expect(before.ways.isCovered).toBe(false);

  app.setOnline(false);
  await app.stores.offlineAreas.keep({ id, ...at([0, 0]) });
  await until(() => app.stores.offlineAreas.faults.getState()[id]);
  expect([wholeSince(areaOf(id)), areaOf(id).bytes, files.size]).toEqual([before.stamp, before.bytes, count]);
});

test('another rider’s tree only warns, until it expires or is put away; one’s own steers', async () => {
  const { app, at, way, load, keep, kept, findLoops, notes, today } = await startOnSite();
  await load(way(TRACK, ...square(1000)));
  const tree = { kind: 'tree', ...at([500, 0]) } as const;
  await (await server.signUp()).create('path-notes', { ...tree, seenOn: today(), shared: true });
  await kept(await keep(at([0, 0])));
  app.setOnline(false);
  await app.reopen();
  const { pathNotes } = app.stores;
  const loopCount = async () => (await findLoops(4000)).items.length;
  const [{ id }] = notes();
  expect(await loopCount()).toBe(1);

  const undoOwn = await pathNotes.add(tree);
  expect([await loopCount(), notes().length]).toEqual([0, 1]);
  await undoOwn();
  expect(await loopCount()).toBe(1);

  app.setOnline(true);
  const undoVote = await pathNotes.vote(id, 'gone');
  expect(notes()).toEqual([]);
  await undoVote();
  await pathNotes.vote(id, 'gone');
  await pathNotes.vote(id, 'there');
  expect(app.stores.records.list('noteVotes')).toMatchObject([{ verdict: 'there' }]);
  expect(notes()).toMatchObject([{ id }]);

  app.setOnline(false);
  app.advanceClock((SHARED_FOR_DAYS.tree + 2) * DAY);
  expect(notes()).toEqual([]);
});

test('the way home keeps off a closed short cut, outlasts a restart, and gives the loop back', async () => {
  const { app, way, load, ride, rules, findLoops, followed, guidance } = await startOnSite();
  await load(way(TRACK, ...square(1000)), way({ ...TRACK, access: 'private' }, [0, 0], [1000, 1000]));
  const [loop] = (await findLoops(4000)).items;
  await app.stores.recorder.start(toFollow({ name: 'Sample loop', mode: 'horse', loop }));
  await ride([0, 0], [1000, 0], [1000, 1000], [900, 1000]);
  app.setOnline(false);
  const homeM = () => lineLengthM(followed().lines[0]);

  await app.stores.wayHome.start('trail', rules());
  expect(homeM()).toBeCloseTo(2100, -2);
  await app.stores.wayHome.start('ways', rules());
  expect(homeM()).toBeCloseTo(1900, -1);
  await app.reopen();
  await ride([900, 1000], [500, 1000]);
  expect(guidance().leftM).toBeCloseTo(1500, -2);

  await app.stores.wayHome.end();
  await ride([500, 1000], [400, 1000]);
  expect(followed().title).toBe('Sample loop');
  expect(guidance().leftM).toBeCloseTo(1400, -2);
});

test('the way home out of a one-way street that leads nowhere says how far it goes against it', async () => {
  const { app, way, load, ride, rules, followed } = await startOnSite();
  await load(way(TRACK, [0, 0], [500, 0]), way({ highway: 'service', oneway: 'yes' }, [500, 0], [700, 0]));
  await app.stores.recorder.start();
  await ride([0, 0], [700, 0]);
  await app.stores.wayHome.start('ways', rules());
  expect(followed().homeward).toMatchObject({ by: 'ways', wrongWayM: expect.closeTo(200, -2) });
});

test.each([
  ['no_map', false],
  ['no_way', true],
])('with %s, the way home is the trail and says why', async (noWay, online) => {
  const { app, ride, rules, followed } = await startOnSite();
  app.setOnline(online);
  await app.stores.recorder.start();
  await ride([0, 0], [300, 0], [300, 300]);
  await app.stores.wayHome.start('ways', rules());
  expect(followed().homeward).toMatchObject({ by: 'trail', noWay });
  expect(lineLengthM(followed().lines[0])).toBeCloseTo(600, -2);
});

test('a loop opens for editing on its own line, and leaves it only to pass a fallen tree', async () => {
  const { app, grid, load, findLoops, rules } = await startOnSite();
  await load(...grid(370, 6));
  const { router, pathNotes } = app.stores;
  const redrawn = async (loop) =>
    (await router.route({ ...rules(), points: await editablePoints(router, loop, rules()) })).route;
  const furthestM = (from, other) =>
    Math.max(
      ...from.geometry.coordinates.map(
        (each) => nearestOnLine(toLatLng(each), other.geometry.coordinates).distanceM,
      ),
    );

  const { items } = await findLoops(9000);
  for (const loop of items) expect(furthestM(loop, await redrawn(loop))).toBeLessThan(1);

  const [from, to] = items[0].geometry.coordinates.slice(7).map(toLatLng);
  const tree = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
  await pathNotes.add({ kind: 'tree', ...tree });
  const detour = await redrawn(items[0]);
  expect(nearestOnLine(tree, detour.geometry.coordinates).distanceM).toBeGreaterThan(100);
  expect(furthestM(items[0], detour)).toBeLessThan(400);
  expect(detour.repeatedShare).toBe(0);
});
