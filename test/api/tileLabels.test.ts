import { boxAround, tileAt, tilesIn, toWorld, type Tile } from '@licol/domain/common/mercator';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { overlaps, tileBox, worldPoints } from '../../backend/src/tiles/frame';
import { labelsOf } from '../../backend/src/tiles/drawTile';
import { readTileContent } from '../../backend/src/tiles/tileContent';
import { startTestServer } from '../support/server';
import { importSketch, sketchAround, square } from '../support/sketchedMap';

const LANNION = { lat: 48.7326, lng: -3.4566 };
const CROWDED = { lat: 47, lng: 3 };

let server: any;
beforeAll(async () => {
  server = await startTestServer();
  const { node, way } = sketchAround(CROWDED);
  const metres = (max: number) => fc.noBias(fc.integer({ min: -max, max }));
  const draws = fc.sample(fc.tuple(metres(2500), metres(2500), metres(500), metres(500)), 1200);
  const features = draws.map(([x, y, east, north], index) => {
    const name = `Sample ${'of the '.repeat(index % 3)}${index % 500}`;
    if (index % 4 === 0) return node({ place: ['hamlet', 'locality', 'village'][index % 3], name }, [x, y]);
    return way(
      { highway: index % 2 ? 'track' : 'residential', name },
      [x, y],
      [x + east / 2 + 20, y + north / 2],
      [x + east, y + north],
    );
  });
  await importSketch(server.services.db, 'Sample crowd', features);
});
afterAll(() => server.close());

const labelsIn = async (tile: Tile) => labelsOf(tile, await readTileContent(server.services.db, tile));
const keyOf = (label: any) => JSON.stringify(label.phrases);

test.each([4, 6, 9, 13, 14, 15, 16])(
  'at zoom %i, neighbouring tiles agree on every label, and none collide',
  async (zoom) => {
    const tiles = tilesIn(tileBox(tileAt(toWorld(CROWDED), zoom), 200), zoom);
    const byTile = await Promise.all(tiles.map(labelsIn));
    const all = uniqBy(byTile.flat(), keyOf);
    expect(byTile.flat().length, 'some cross an edge').toBeGreaterThan(all.length);

    tiles.forEach((tile, index) => {
      const frame = tileBox(tile, 0, worldPoints(zoom));
      const reachingIn = all.filter((label) => label.boxes.some((box) => overlaps(box, frame)));
      expect(byTile[index].map(keyOf).sort()).toEqual(reachingIn.map(keyOf).sort());
    });
    const collide = (one: any, other: any) =>
      one !== other && one.boxes.some((a) => other.boxes.some((b) => overlaps(a, b)));
    expect(all.filter((one) => all.some((other) => collide(one, other)))).toEqual([]);
  },
);

test('each thing is named once, though the gazetteer and two regions all hold it', async () => {
  const namesNear = async () => {
    const labels = (await Promise.all(tilesIn(boxAround(LANNION, 1200), 14).map(labelsIn))).flat();
    return uniqBy(labels, keyOf)
      .map((label) => label.phrases.map(({ text }) => text).join(' '))
      .sort();
  };
  expect(await namesNear()).toEqual(['Lannion']);

  const { node, way, area } = sketchAround(LANNION);
  const lane = { highway: 'track', name: 'Sample lane in pieces' };
  const features = [
    node({ place: 'town', name: 'Lannion' }, [300, 300]),
    node({ natural: 'peak', name: 'Sample hill', ele: '98.6' }, [-900, 900]),
    node({ place: 'hamlet', name: '見本' }, [900, 1100]),
    area({ natural: 'water', name: 'Sample pond' }, ...square(400, [-1100, -300])),
    way(lane, [-100, -900], [-500, -900]),
    way(lane, [-100, -900], [300, -880]),
  ];
  for (const name of ['Sample east', 'Sample west']) await importSketch(server.services.db, name, features);
  expect(await namesNear()).toEqual(['Lannion', 'Sample hill 99 m', 'Sample lane in pieces', 'Sample pond']);
});
