import { categoriesOfBusiness } from '@licol/domain/places/businessRules';
import { creditIn } from '@licol/domain/places/credit';
import { groupSamePlaces } from '@licol/domain/places/samePlace';
import { tidyName } from '@licol/domain/places/tidyName';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test.each([
  ['75.00Z', 'ABC', ['vet']],
  ['7500Y', 'OSTEOPATHE EQUIN DU VAL', ['osteopath']],
  ['75.00Z', 'OSTEO DES CHATS', []],
  ['01.62Z', 'MARECHALERIE DU VAL', ['farrier']],
  ['01.62Z', 'SAMPLE MARECHAL', []],
  ['56.10A', 'LA MARECHALERIE', []],
  ['01.62Y', 'TECHNICIEN DENTAIRE EQUIN DU VAL', ['dentist']],
  ['86.90E', 'CABINET D OSTEOPATHIE DU CHEVAL BLANC', []],
  ['86.90E', 'SAMPLE CHEVAL OSTEOPATHE', []],
  ['85.51Z', 'PONEY CLUB DU VAL', ['stable', 'instructor']],
  ['85.51Z', 'TENNIS CLUB DU VAL', []],
  ['01.43Z', 'PENSION POUR CHEVAUX DU VAL', ['boarding']],
  ['01.62Z', 'PENSION CANINE DU VAL', []],
  ['93.19Z', 'ECURIE DU VAL', []],
  ['93.19Z', 'ECURIE DE COURSES ET PENSION DU VAL', []],
  ['93.12Z', 'COMITE DU CENTRE EQUESTRE', []],
  ['47.63Y', 'SELLERIE DU VAL', ['store']],
  ['47.64Z', 'TOUT POUR LE CHEVAL', ['store']],
  ['47.64Z', 'CYCLES CAVALIER', []],
  ['46.21Z', 'ETS CHEVAL ET FILS', []],
  ['15.12Z', 'SELLERIE AUTO DU VAL', []],
])('the sample business %s %s is %j', (code, name, categories) => {
  expect(categoriesOfBusiness(code, [name])).toEqual(categories);
});

test.each([
  ["SARL ECURIE DE L'ETANG", "Écurie de l'Etang"],
  ['EARL DU VAL', 'EARL du Val'],
  ['SAINT-VAL-SUR-MER', 'Saint-Val-sur-Mer'],
  ['VetEquin du VAL', 'VetEquin du VAL'],
])('%s is written %s', (typed, tidy) => expect(tidyName(typed)).toBe(tidy));

test('a credit is in the rider’s language, whichever the operator wrote', () => {
  const credit = '© OpenStreetMap contributors · Ministère des Sports, Data ES';
  expect(creditIn(credit, 'fr')).toBe('© contributeurs OpenStreetMap · Ministère des Sports, Data ES');
  expect(creditIn(credit, 'en')).toBe('© OpenStreetMap contributors · French Ministry of Sport, Data ES');
});

describe('entries of one place', () => {
  const entry = ([category, name, north, phone = null]: any[], index: number) => ({
    ...{ sourceId: String(index), categories: [category], name, phone, town: 'Villechêne', address: null },
    ...{ lat: 47 + north / 111_195, lng: 2, equine: false },
  });
  const grouped = (entries) =>
    groupSamePlaces(entries)
      .map((group) =>
        group
          .map(({ sourceId }) => sourceId)
          .sort()
          .join(''),
      )
      .sort();

  test.each([
    ['one name', ['01'], ['vet', 'Clinique du Pont', 0], ['vet', 'Clinique Vétérinaire du PONT', 190]],
    ['two branches', ['0', '1'], ['vet', 'Clinique du Pont', 0], ['vet', 'Clinique du Pont', 900]],
    ['neighbours', ['0', '1'], ['vet', 'Clinique du Pont', 0], ['vet', 'Clinique du Val', 20]],
    ['one phone', ['01'], ['vet', 'Dr Sample', 0, '02 61 91 00 01'], ['vet', 'Du Val', 50, '+33261910001']],
    ['two trades', ['0', '1'], ['vet', 'Le Val', 0], ['store', 'Le Val', 0]],
    [
      'no name between two yards',
      ['02', '1'],
      ['stable', 'Le Val', 0],
      ['stable', 'Le Gué', 300],
      ['stable', null, 100],
    ],
  ])('%s', (_case, groups, ...rows) => expect(grouped(rows.map(entry))).toEqual(groups));

  test('are the same whatever their order, and none is lost', () => {
    const row = fc.tuple(
      fc.constantFrom('vet', 'stable'),
      fc.constantFrom(null, 'Clinique', 'Le Val', 'Le Val Vert', 'Le Gué'),
      fc.nat(10).map((power) => 2 ** power),
    );
    const rows = fc.uniqueArray(row, { selector: ([, , north]) => north });
    fc.assert(
      fc.property(rows, (some) => {
        const entries = some.map(entry);
        expect(grouped(entries.toReversed())).toEqual(grouped(entries));
        expect(groupSamePlaces(entries).flat()).toHaveLength(entries.length);
      }),
      { seed: 3 },
    );
  });
});
