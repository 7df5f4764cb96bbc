import { fold } from '../common/text';
import type { Tags } from '../paths/way';
import { PLACE_CATEGORIES, type PlaceCategory } from './place';

// These read folded text. "Cheval" or "horse" alone proves nothing in a name: it is also a surname, an inn or a street.
const EQUINE_WORDS = new RegExp(
  `\\b(${[
    'equin(e|s|es|o|a)?|equides?|equestres?|equestrian|hippiatr\\w+',
    '(equi|hippo|horse) ?vet\\w*|vet\\w? ?equi(ns?|nes?)?',
    '(clinique|veterinaire|osteopathe|dentiste|medecine) du cheval(?! (blanc|noir|rouge))',
    '(pour|et|universitaire) (les )?chevaux|chevaux et|(for|and) horses',
    'pferde(klinik|praxis|tierarzt|zahn|osteo)\\w*|paard(en(kliniek|praktijk|arts|tandarts|osteo|dieren)\\w*|en)?',
  ].join('|')})\\b`,
);
const HORSES = /\b(horses?|equines?|equins?|equides?|equestrian|cheval|chevaux|pferde?|paarden)\b/;
export const FARRIER =
  /\b(marech(al|ale|aux) ferrant\w*|marechalerie|farriers?|hufschmied\w*|hoefsm[ie]d\w*)\b/;
export const RIDING_SCHOOL = /\b(ecole d equitation|pone?y ?club|centre equestre|riding school|reitschule)\b/;
export const UPHOLSTERER =
  /\b(auto\w*|motos?|nauti\w+|marine|bateaux?|garniss\w+|tapiss\w+|baches?|voilerie|cars?)\b/;

const TRADE_KEYS = ['amenity', 'craft', 'shop', 'office', 'healthcare', 'leisure', 'tourism'];
/** Tags that say whom a trade serves, unlike an address or a website. */
const DESCRIBING_KEY = /^(animals?|pets|species|sport|healthcare:(speciality|for)|veterinary)\b/;

const lists = (value: string | undefined, item: string) =>
  value !== undefined && value.split(';').some((part) => part.trim() === item);
const isNamed = (tags: Tags, pattern: RegExp) => tags.name !== undefined && pattern.test(fold(tags.name));

export const isRidingSchool = (tags: Tags) => isNamed(tags, RIDING_SCHOOL);

export const hasEquineEvidence = (tags: Tags) =>
  [tags.name, tags.description].some((text) => text && EQUINE_WORDS.test(fold(text))) ||
  tags.horse === 'yes' ||
  Object.entries(tags).some(
    ([key, value]) => value !== 'no' && DESCRIBING_KEY.test(key) && HORSES.test(fold(`${key} ${value}`)),
  );

const isCraft = (tags: Tags) =>
  'craft' in tags || ['company', 'yes'].includes(tags.office ?? tags.shop ?? '');
const isPractice = (tags: Tags) => isCraft(tags) || 'healthcare' in tags || tags.amenity === 'veterinary';

const RULES: Record<PlaceCategory, (tags: Tags) => boolean> = {
  vet: (tags) => tags.amenity === 'veterinary',
  osteopath: (tags) =>
    (tags.healthcare === 'osteopath' ||
      lists(tags['healthcare:speciality'], 'osteopathy') ||
      (isPractice(tags) && isNamed(tags, /osteo/))) &&
    hasEquineEvidence(tags),
  farrier: (tags) =>
    lists(tags.craft, 'farrier') || tags.shop === 'farrier' || (isCraft(tags) && isNamed(tags, FARRIER)),
  dentist: (tags) =>
    (tags.amenity === 'dentist' ||
      tags.healthcare === 'dentist' ||
      (isPractice(tags) && isNamed(tags, /\bdent(ist|aire|al)/))) &&
    hasEquineEvidence(tags),
  boarding: (tags) =>
    (tags.amenity === 'animal_boarding' && lists(tags.animal_boarding, 'horse')) ||
    tags.amenity === 'stables' ||
    tags.tourism === 'trail_riding_station',
  stable: (tags) => tags.leisure === 'horse_riding',
  instructor: (tags) => (RULES.stable(tags) || tags.leisure === 'sports_centre') && isRidingSchool(tags),
  store: (tags) =>
    tags.shop === 'equestrian' ||
    (tags.shop === 'sports' && lists(tags.sport, 'equestrian')) ||
    (tags.craft === 'saddler' && !isNamed(tags, UPHOLSTERER)),
};

export const categoriesOf = (tags: Tags): PlaceCategory[] =>
  TRADE_KEYS.some((key) => key in tags) ? PLACE_CATEGORIES.filter((category) => RULES[category](tags)) : [];
