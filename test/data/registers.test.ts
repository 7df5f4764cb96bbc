import { readFileSync } from 'node:fs';
import { categoriesOfBusiness } from '@licol/domain/places/businessRules';
import { sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { townOfCommune } from '../../backend/src/places/townCentre';
import { followedBy } from '../../backend/src/routing/followedWays';
import { toShape } from '../../backend/src/utils/shapes';
import { haversineM, lineLengthM } from '../../domain/common/geo';
import { outsideData } from '../support/outsideData';
import { scratchFiles } from '../support/scratchFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db } = server.services;
const write = scratchFiles();
const load = (...parts: string[]) => importFile(db, outsideData(...parts));
const get = async (route: string, query) =>
  (await server.guest.get(`/api/${route}?${new URLSearchParams(query)}`)).body;
const select = async (sql: string) => (await db.query(sql)).rows;
const rowsOf = (name: string) =>
  Papa.parse<any>(readFileSync(outsideData('registers', name), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

test('the Côtes-d’Armor’s 61 horse routes are in the feed, and draw Lannion’s loops onto them', async () => {
  const LANNION = { lat: 48.7358, lng: -3.4531 };
  async function loops() {
    const asked = [4000, 6000, 8000, 10_000].map((distance) => get('loops', { ...LANNION, distance }));
    return (await Promise.all(asked)).flatMap(({ items }) =>
      items.map(({ geometry }) => geometry.coordinates),
    );
  }
  await load('starter', 'fr-lannion.osm.pbf');
  const before = await loops();
  expect(await load('routes', 'cotes-d-armor-itineraires.csv')).toMatchObject({ rides: 164 });

  const routes = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await get('rides', { ...LANNION, activity: 'horse', cursor });
    routes.push(...page.items);
    cursor = page.nextCursor;
  }
  expect([routes.length, sumBy(routes, ({ distanceM }) => distanceM / 1000)]).toEqual([
    61,
    expect.closeTo(936, -1),
  ]);
  expect(routes.filter(({ title }) => /questre| {2}|-\d-/.test(title))).toEqual([]);

  const through = (await get('horse-routes', { ...LANNION, radius: 5000 })).items;
  expect(through.length).toBeGreaterThanOrEqual(2);
  const isFollowed = followedBy(through.flatMap(({ lines }) => lines));
  const metresAlong = (lines) =>
    sumBy(
      lines.flatMap((line) => line.slice(1).map((to, index) => [line[index], to])),
      (step: any) => (isFollowed(toShape(step)) ? lineLengthM(step) : 0),
    );
  expect(metresAlong(await loops())).toBeGreaterThan(metresAlong(before));
});

test('the census gives a named centre for each site, and names centres that had none', async () => {
  const unnamed = async () =>
    (await select(`SELECT FROM places WHERE search_key IS NULL AND category = 'stable'`)).length;
  await load('starter', 'stables-france-unnamed.csv');
  const before = await unnamed();
  expect(await load('registers', 'data-es-normandie.csv')).toMatchObject({ places: 410 });
  expect(await load('registers', 'data-es-13.csv')).toMatchObject({ places: 173 });
  expect(await unnamed()).toBeLessThan(before);
});

test('no two vets of one name are left within 200 m', async () => {
  for (const name of ['vets-france.csv', 'vets-benelux.csv']) await load('starter', name);
  const pairs = await select(
    `SELECT a.search_key FROM places a JOIN places b USING (search_key, category)
     WHERE a.source_id < b.source_id AND a.position <-> b.position < 200 / 6371e3`,
  );
  expect(pairs).toEqual([]);
  const inDigne = (await get('places', { category: 'vet', lat: 44.0933, lng: 6.2308, radius: 200 })).items;
  expect(inDigne).toMatchObject([{ otherIds: { length: 1 } }]);
});

test('SIRENE’s breweries give no place; recoded as vets, the open and public ones lie in their towns', async () => {
  expect(await load('registers', 'sirene-export.csv')).toEqual({ places: 0, 'skipped as other trades': 335 });
  const rows = rowsOf('sirene-export.csv');
  const counts = await importFile(
    db,
    write(
      'recoded.csv',
      Papa.unparse(rows.map((row) => ({ ...row, activitePrincipaleEtablissement: '75.00Z' }))),
    ),
  );
  expect(counts.places).toBeGreaterThan(150);
  expect(counts['skipped as not for diffusion']).toBeGreaterThan(0);
  for (const place of await select(`SELECT * FROM place_records WHERE source_id LIKE 'sirene/%'`)) {
    const row = rows.find(({ siret }) => place.source_id.endsWith(siret));
    expect(row).toMatchObject({ statutDiffusionEtablissement: 'O', etatAdministratifEtablissement: 'A' });
    expect(haversineM(place, townOfCommune(row.codeCommuneEtablissement) ?? place)).toBeLessThan(20_000);
  }
  await removeSource(db, 'recoded.csv');
});

test('in racing country, no breeder or trainer is taken for a yard', () => {
  const kept = rowsOf('pays-d-auge-businesses.csv')
    .map((row) => ({
      ...row,
      categories: categoriesOfBusiness(row.naf, [row.nom, row.enseigne].filter(Boolean)),
    }))
    .filter(({ categories }) => categories.length > 0);
  const count = (category: string) => kept.filter(({ categories }) => categories.includes(category)).length;
  expect(['vet', 'farrier', 'stable', 'boarding', 'store'].map(count)).toEqual([5, 3, 7, 0, 0]);
  expect(kept.filter(({ naf, nom }) => naf === '01.43Z' || /RACING|ENTRAINEMENT/.test(nom))).toEqual([]);
});
