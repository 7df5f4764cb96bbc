import { haversineM } from '@licol/domain/common/geo';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { importFile } from '../../backend/src/importer/importFile';
import { removeSource } from '../../backend/src/importer/importSource';
import { sketchAround } from '../support/extract';
import { sampleBusiness } from '../support/sampleRegister';
import { scratchFiles } from '../support/scratchFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { db } = server.services;
const write = scratchFiles();
const importRows = (name: string, rows: object[], options = {}) =>
  importFile(db, write(name, Papa.unparse(rows, options)), { force: true });
const listed = async (category: string, around) =>
  (await server.guest.get(`/api/places?${new URLSearchParams({ ...around, category })}`)).body.items.map(
    ({ fetchedAt: _, ...place }) => place,
  );

describe('the business register', () => {
  const LANNION = { lat: 48.7326, lng: -3.4566 };
  const { at } = sketchAround(LANNION);
  const HOME = at(1500, 900);
  const soleTrader = {
    categorieJuridiqueUniteLegale: '1000',
    prenom1UniteLegale: 'SAMPLE',
    nomUniteLegale: 'PERSON',
  };
  const ROWS = [
    sampleBusiness(1, '75.00Z', 'SELARL CLINIQUE VETERINAIRE EQUINE DU VAL', at(100, 0)),
    sampleBusiness(2, '01.62Y', '', HOME, { ...soleTrader, enseigne1Etablissement: 'MARECHALERIE DU VAL' }),
    sampleBusiness(3, '75.00Y', '', HOME, soleTrader),
    sampleBusiness(4, '01.62Z', '', HOME, soleTrader),
    sampleBusiness(5, '75.00Z', 'CLOSED', at(0, 900), { etatAdministratifEtablissement: 'F' }),
    sampleBusiness(6, '75.00Z', 'CEASED', at(0, 1900), { etatAdministratifUniteLegale: 'C' }),
    sampleBusiness(7, '75.00Z', 'WITHHELD', at(0, 2900), { statutDiffusionEtablissement: 'P' }),
    sampleBusiness(8, '75.00Z', 'WITHHELD', at(0, 3900), { statutDiffusionUniteLegale: 'P' }),
    sampleBusiness(9, '75.00Z', 'WITHHELD', at(0, 4900), { statutDiffusionEtablissement: '' }),
    sampleBusiness(10, '75.00Z', 'NOWHERE', HOME, { coordonneeLambertAbscisseEtablissement: '[ND]' }),
    sampleBusiness(11, '75.00Z', 'OVERSEAS', HOME, { coordonneeLambertOrdonneeEtablissement: 7_690_041 }),
  ];

  test('lists what is open, public and proved, and counts the rest', async () => {
    expect(await importRows('sirene.csv', ROWS)).toEqual({
      places: 3,
      'skipped as other trades': 1,
      'skipped as closed': 2,
      'skipped as not for diffusion': 3,
      'skipped with no position on the mainland': 2,
    });
    expect((await listed('vet', at(100, 0)))[0]).toMatchObject({
      sourceId: 'sirene/00000000000001',
      name: 'Clinique Vétérinaire Équine du Val',
      address: '3 Rue des Pres, 22300 Lannion',
      equine: true,
      distanceM: 0,
      source: 'Insee, Sirene',
    });
  });

  test('stores and shows a town in place of someone’s home', async () => {
    const people = [
      ...(await listed('farrier', HOME)),
      ...(await listed('vet', LANNION)).filter(({ townOnly }) => townOnly),
    ];
    expect(people).toMatchObject(
      ['Maréchalerie du Val', 'Sample Person'].map((name) => ({
        name,
        town: 'Lannion',
        address: null,
        townOnly: true,
      })),
    );
    const { rows } = await db.query('SELECT lat, lng FROM place_records');
    for (const place of [...people, ...rows]) expect(haversineM(place, HOME)).toBeGreaterThan(1000);
  });

  test('reads the same after a French spreadsheet has saved it', async () => {
    const before = await listed('vet', LANNION);
    const saved = ROWS.map((row) => ({
      ...row,
      codePostalEtablissement: '22 300',
      coordonneeLambertOrdonneeEtablissement: row.coordonneeLambertOrdonneeEtablissement.toLocaleString(
        'de',
        { minimumFractionDigits: 4 },
      ),
      coordonneeLambertAbscisseEtablissement: String(row.coordonneeLambertAbscisseEtablissement).replace(
        '.',
        ',',
      ),
    }));
    await importRows('sirene.csv', saved, { delimiter: ';' });
    expect(await listed('vet', LANNION)).toEqual(before);
    await expect(importRows('sirene.csv', [{ ...ROWS[0], siret: '4,5751E+12' }])).rejects.toThrow(
      'sirene.csv was not imported: line 2: The siret is not 14 digits',
    );
    await expect(
      importRows(
        'sirene.csv',
        ROWS.map(({ statutDiffusionEtablissement: _, ...row }) => row),
      ),
    ).rejects.toThrow('Missing column headings: statutDiffusionEtablissement.');
    expect(await listed('vet', LANNION)).toEqual(before);
  });

  test('forgets someone who has since refused diffusion', async () => {
    await importRows('sirene.csv', ROWS.with(1, { ...ROWS[1], statutDiffusionEtablissement: 'P' }));
    expect(await listed('farrier', LANNION)).toEqual([]);
    expect((await server.guest.get('/api/places/search?q=marechalerie')).body.items).toEqual([]);
  });
});

describe('the sports census', () => {
  const HERE = { lat: 46, lng: 2 };
  const { at } = sketchAround(HERE);
  const equipment = (
    site: string,
    name: string,
    type: string,
    { lat, lng },
    family = 'Equipement équestre',
  ) => ({
    inst_numero: site,
    inst_nom: name,
    equip_type_name: type,
    equip_type_famille: family,
    new_name: 'Villechêne',
    equip_coordonnees: `${lat}, ${lng}`,
  });
  const ROWS = [
    equipment('I1', 'PONEY CLUB DU VAL', 'Carrière', at(0, 0)),
    equipment('I2', 'Salle du manège', 'Manège', at(5000, 0), 'Salle multisports'),
    equipment('I1', 'PONEY CLUB DU VAL', 'Manège', at(40, 0)),
    equipment('I1', 'PONEY CLUB DU VAL', 'Parcours de cross', at(900, 0)),
    equipment('I3', 'Hippodrome du Val', 'Piste de course sur le plat', at(9000, 0)),
  ];

  test('gives one centre for a site, which names the unnamed one there until its file goes', async () => {
    const unnamed = (id: string, point) => ({ source_id: id, category: 'stable', name: '', ...point });
    await importRows('unnamed.csv', [unnamed('bpe/1', at(200, 100)), unnamed('bpe/2', at(3000, 0))]);
    const before = await listed('stable', HERE);

    expect(await importRows('census.csv', ROWS, { delimiter: ';' })).toEqual({
      places: 1,
      'skipped as racecourses or show grounds': 1,
    });
    expect(await listed('stable', HERE)).toMatchObject([
      {
        sourceId: 'data-es/I1',
        otherIds: ['bpe/1'],
        name: 'Poney Club du Val',
        town: 'Villechêne',
        distanceM: 40,
      },
      { sourceId: 'bpe/2', unnamed: true },
    ]);
    await removeSource(db, 'census.csv');
    expect(await listed('stable', HERE)).toEqual(before);
  });
});

test('two entries of one vet are one place with what either says, in any order of import', async () => {
  // On both sides of a line of the grid by which places are merged.
  const { at } = sketchAround({ lat: 44, lng: 6 });
  const files = [
    [{ source_id: 'a/1', category: 'vet', name: 'Clinique vétérinaire du Pont', ...at(-60, -60), phone: '' }],
    [{ source_id: 'b/1', category: 'vet', name: 'CLINIQUE DU PONT', ...at(60, 60), phone: '02 61 91 00 01' }],
  ];
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    for (const index of order) await importRows(`${index}.csv`, files[index]);
    expect(await listed('vet', at(0, 0))).toMatchObject([
      { sourceId: 'a/1', otherIds: ['b/1'], phone: '02 61 91 00 01', source: '0.csv · 1.csv' },
    ]);
    for (const index of order) await removeSource(db, `${index}.csv`);
    expect(await listed('vet', at(0, 0))).toEqual([]);
  }
});
