import { contactOf, townIn } from '@licol/domain/places/address';
import { categoriesOf, hasEquineEvidence } from '@licol/domain/places/placeRules';
import { expect, test } from 'vitest';

test.each([
  [{ amenity: 'veterinary' }, ['vet']],
  [{ leisure: 'horse_riding', name: 'Haras du Val' }, ['stable']],
  [{ leisure: 'horse_riding', name: 'École d’équitation du Val' }, ['stable', 'instructor']],
  [{ leisure: 'horse_riding', name: 'PONEY-CLUB du Val' }, ['stable', 'instructor']],
  [{ building: 'stable' }, []],
  [{ leisure: 'pitch', sport: 'equestrian', name: 'Carrière du centre équestre' }, []],
  [{ amenity: 'animal_boarding', animal_boarding: 'dog; horse' }, ['boarding']],
  [{ amenity: 'animal_boarding', animal_boarding: 'dog;cat' }, []],
  [{ amenity: 'animal_boarding' }, []],
  [{ tourism: 'trail_riding_station' }, ['boarding']],
  [{ shop: 'sports', sport: 'golf;equestrian' }, ['store']],
  [{ shop: 'sports' }, []],
  [{ craft: 'saddler', name: 'Sellerie du Val' }, ['store']],
  [{ craft: 'saddler', name: 'Sellerie automobile du Val' }, []],
  [{ craft: 'blacksmith' }, []],
  [{ craft: 'blacksmith', name: 'Dupont, maréchal-ferrant' }, ['farrier']],
  [{ highway: 'residential', name: 'Rue du Maréchal-Ferrant' }, []],
  [{ amenity: 'restaurant', name: 'Le Maréchal-Ferrant' }, []],
  [{ office: 'estate_agent', name: 'Agence de la Maréchalerie' }, []],
  [{ amenity: 'dentist', name: 'Dr Cheval' }, []],
  [{ amenity: 'dentist', name: 'Dr Chevaux' }, []],
  [{ amenity: 'dentist', name: 'Cabinet du Marché aux Chevaux' }, []],
  [{ amenity: 'dentist', name: 'White Horse Dental', description: 'Opposite the Black Horse' }, []],
  [{ healthcare: 'dentist', name: 'Dentiste équin du Val' }, ['dentist']],
  [{ healthcare: 'alternative', 'healthcare:speciality': 'osteopathy', name: 'Ostéo Équilibre' }, []],
  [
    {
      healthcare: 'alternative',
      'healthcare:speciality': 'osteopathy',
      description: 'Pour chiens et chevaux',
    },
    ['osteopath'],
  ],
])('%o is %o', (tags, categories) => expect(categoriesOf(tags)).toEqual(categories));

test.each([
  [{ name: 'Clinique Équine du Val' }, true],
  [{ name: 'Clinique du Cheval' }, true],
  [{ name: 'Paardenkliniek De Wei' }, true],
  [{ name: 'Equi-Vet' }, true],
  [{ 'veterinary:treats:horse': 'yes' }, true],
  [{ animal: 'dog;horse' }, true],
  [{ 'veterinary:treats:horse': 'no' }, false],
  [{ name: 'Clinique vétérinaire du Cheval Blanc' }, false],
  [{ name: 'Clinique de l’Hippodrome' }, false],
  [{ name: 'Équinoxe' }, false],
  [{ 'addr:street': 'Rue des Chevaux' }, false],
])('equine evidence in %o: %s', (tags, equine) => expect(hasEquineEvidence(tags)).toBe(equine));

test.each([
  ['3 avenue des Prés 41000 Villechêne', 'Villechêne'],
  ['Rue des Prés 2, Saint-Éloi-des-Landes', 'Saint-Éloi-des-Landes'],
  ['Weistraat 18, 1234 AB Weidorp', 'Weidorp'],
  ['3 rue des Prés, 41000 Villechêne, France', 'Villechêne'],
  ['DOMAINE DU VAL Vaucœur', 'Vaucœur'],
  ['La Licolière', 'La Licolière'],
  ['Rue des Prés', null],
  ['12, rue des Prés', null],
  ['Weiweg 191', null],
])('the town in "%s" is %s', (address, town) => expect(townIn(address)).toBe(town));

test('an address and the first phone number come from either family of tags', () => {
  const tags = {
    'contact:housenumber': '3',
    'contact:street': 'Rue des Prés',
    'addr:city': 'Villechêne',
    'contact:phone': '02 61 91 00 01; 06 39 98 00 01',
  };
  expect(contactOf(tags)).toEqual({
    address: '3 Rue des Prés, Villechêne',
    town: 'Villechêne',
    phone: '02 61 91 00 01',
  });
  expect(contactOf({ 'addr:housenumber': '3' })).toEqual({ address: null, town: null, phone: null });
});
