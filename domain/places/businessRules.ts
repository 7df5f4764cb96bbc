import { fold } from '../common/text';
import { PLACE_CATEGORIES, TRAVELLING_TRADES, type PlaceCategory } from './place';
import { FARRIER, RIDING_SCHOOL, UPHOLSTERER } from './placeRules';

// French activity codes (NAF), less the letter that tells the list of 2008 from that of 2025.
const VET_CODES = ['7500'];
const TEACHING_CODES = ['8551'];
const YARD_CODES = [...TEACHING_CODES, '9329', '9311', '9312', '9319', '0143', '0162'];
const CARE_CODES = [...VET_CODES, '0162', '8690', '8696', '8699', '9609', '9699'];
const STORE_CODES = ['4764', '4763', '4776', '4621', '1512'];
const USEFUL_CODES = new Set([...YARD_CODES, ...CARE_CODES, ...STORE_CODES]);

const words = (...patterns: string[]) => new RegExp(`\\b(${patterns.join('|')})\\b`);

const HORSES = words(
  'equins?|equines?|equides?|equestres?|equitation|equestrian|hippiques?',
  // On their own, Cheval and Cavalier are surnames.
  '(du|le|au|a|pour|et) (cheval|cavalier)(?! (blanc|noir|rouge))|chevaux|horses?|cavaliers|poneys?|equi',
  'equi ?(osteo|dent)\\w*|(osteo|dent)\\w? ?equi(ns?|nes?)?',
);
const RACING = words(
  'courses?|racing|hippodromes?|entraine(ur|ment)s?|trot|trotteurs?|galopeurs?|pur sang|turf|pmu|bloodstock|jockeys?|yearlings?',
);
/** They work with horses' people, or hold their land, but have no yard to go to. */
const NO_YARD = words(
  'sci|gfa|holding|immobili\\w+|comite|federation|syndicat|amicale|amis|concours|organisation|transports?|assurances?',
);
const RIDING_CENTRE = words(
  '(centre|club|cercle|ferme|domaine|pole|parc|complexe|ecole|academie|village) (de tourisme )?(equestre|hippique)',
  '(centre|club|ecole) d ?equitation|pone?ys? ?club',
);
const BOARDING = words('ecuries? (de )?(proprietaires?|pensions?|actives?)');
const PENSION = words('pensions?');
const STABLES = words('ecuries?');
const YARD = words('ecuries?|haras');
const TEACHER = words('equitation|(moniteur|monitrice|enseignante?|enseignement|coach\\w*) equestre');
const OSTEOPATH = /osteo/;
const DENTIST = /(\b|equi)dent(ist|aire|al|\b|equi)/;
const SADDLERY = words('selleries?|selliers?|sellieres?|saddlery');
const PRACTICE = words('cliniques?|cabinet|centre|hopital');
const ON_THE_ROAD = words('a domicile|itinerante?s?|ambulatoire|mobile');
const LEATHER_GOODS = words('maroquin\\w+');

const isRidingCentre = (name: string) => RIDING_CENTRE.test(name) || RIDING_SCHOOL.test(name);

/** Of a folded name. */
export const isBoardingYard = (name: string) =>
  BOARDING.test(name) || (PENSION.test(name) && (HORSES.test(name) || YARD.test(name)));

const RULES: Record<PlaceCategory, [codes: string[], isProvedBy: (name: string, code: string) => boolean]> = {
  vet: [VET_CODES, () => true],
  osteopath: [CARE_CODES, (name) => OSTEOPATH.test(name) && HORSES.test(name)],
  dentist: [CARE_CODES, (name) => DENTIST.test(name) && HORSES.test(name)],
  farrier: [['0162'], (name) => FARRIER.test(name)],
  boarding: [YARD_CODES, isBoardingYard],
  // Most "écuries" own, breed or train racehorses. One that teaches is open to riders.
  stable: [
    YARD_CODES,
    (name, code) => isRidingCentre(name) || (TEACHING_CODES.includes(code) && STABLES.test(name)),
  ],
  instructor: [
    YARD_CODES,
    (name, code) =>
      RIDING_SCHOOL.test(name) ||
      (TEACHING_CODES.includes(code) && (TEACHER.test(name) || isRidingCentre(name) || STABLES.test(name))),
  ],
  store: [
    STORE_CODES,
    (name) =>
      HORSES.test(name) || (SADDLERY.test(name) && !UPHOLSTERER.test(name) && !LEATHER_GOODS.test(name)),
  ],
};

/** "01.62Z" and "0162Y" are both 0162. */
const digitsOf = (activityCode: string) => activityCode.replace(/\D/g, '');

export const mayServeRiders = (activityCode: string) => USEFUL_CODES.has(digitsOf(activityCode));

/** What a registered business is to a rider. A code alone proves only a vet: the rest needs evidence in a name. */
export function categoriesOfBusiness(activityCode: string, names: string[]): PlaceCategory[] {
  const code = digitsOf(activityCode);
  const name = names.map(fold).join(' | ');
  const isClosedToRiders = RACING.test(name) || names.every((each) => NO_YARD.test(fold(each)));
  const found = PLACE_CATEGORIES.filter((category) => {
    const [codes, isProvedBy] = RULES[category];
    return codes.includes(code) && !(codes === YARD_CODES && isClosedToRiders) && isProvedBy(name, code);
  });
  // Osteopaths and dental technicians often register under the vets' code.
  const isOtherTrade = (OSTEOPATH.test(name) || DENTIST.test(name)) && !/\b(vet|dr\b|docteur)/.test(name);
  return isOtherTrade ? found.filter((category) => category !== 'vet') : found;
}

/** Whether its registered address may be someone's home, and not a yard, a shop or a practice to go to. */
export function mayWorkFromHome(categories: PlaceCategory[], names: string[], isCompany: boolean): boolean {
  const name = names.map(fold).join(' | ');
  const hasPremises = (category: PlaceCategory) =>
    category === 'vet'
      ? isCompany || PRACTICE.test(name)
      : category !== 'instructor' && !TRAVELLING_TRADES.includes(category);
  return ON_THE_ROAD.test(name) || !categories.some(hasPremises);
}
