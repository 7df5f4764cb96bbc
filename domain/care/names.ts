import type { Language } from '../common/language';
import { kindOf, type CareEvent, type CareKind, type Disease } from './careEvent';
import type { Routine, RoutineKind } from './routine';

// Here and not with the screens' wording, since the server names care too, in the calendar feed.

export const KIND_NAMES: Record<Language, Record<CareKind, string>> = {
  en: {
    vet: 'Vet',
    farrier: 'Farrier',
    osteopath: 'Osteopath',
    dentist: 'Dentist',
    vaccination: 'Vaccination',
    deworming: 'Worming',
    other: 'Other care',
    egg_count: 'Egg count',
    show: 'Show',
    covering: 'Covering',
    scan: 'Pregnancy scan',
    found_empty: 'Found empty',
    foaling: 'Foaling',
  },
  fr: {
    vet: 'Vétérinaire',
    farrier: 'Maréchal',
    osteopath: 'Ostéopathe',
    dentist: 'Dentiste',
    vaccination: 'Vaccination',
    deworming: 'Vermifuge',
    other: 'Autre soin',
    egg_count: 'Coproscopie',
    show: 'Concours',
    covering: 'Saillie',
    scan: 'Échographie',
    found_empty: 'Constatée vide',
    foaling: 'Poulinage',
  },
};

export const DISEASE_NAMES: Record<Language, Record<Disease, string>> = {
  en: {
    influenza: 'Influenza',
    ehv: 'Herpes (EHV)',
    tetanus: 'Tetanus',
    rabies: 'Rabies',
    west_nile: 'West Nile',
    strangles: 'Strangles',
  },
  fr: {
    influenza: 'Grippe',
    ehv: 'Rhinopneumonie',
    tetanus: 'Tétanos',
    rabies: 'Rage',
    west_nile: 'West Nile',
    strangles: 'Gourme',
  },
};

export const ROUTINE_NAMES: Record<Language, Record<RoutineKind, string>> = {
  en: {
    ...KIND_NAMES.en,
    vet: 'Vet check-up',
    influenza: 'Flu vaccine',
    ehv: 'EHV vaccine',
    tetanus: 'Tetanus vaccine',
    rabies: 'Rabies vaccine',
    west_nile: 'West Nile vaccine',
    strangles: 'Strangles vaccine',
  },
  fr: {
    ...KIND_NAMES.fr,
    vet: 'Bilan vétérinaire',
    influenza: 'Vaccin grippe',
    ehv: 'Vaccin rhino',
    tetanus: 'Vaccin tétanos',
    rabies: 'Vaccin rage',
    west_nile: 'Vaccin West Nile',
    strangles: 'Vaccin gourme',
  },
};

export const kindName = (kind: CareKind, language: Language) => KIND_NAMES[language][kind];

export const careName = (event: Pick<CareEvent, 'type' | 'subtype' | 'title'>, language: Language) =>
  event.title ?? kindName(kindOf(event), language);

export const routineName = ({ kind, title }: Pick<Routine, 'kind' | 'title'>, language: Language) =>
  title ?? ROUTINE_NAMES[language][kind];
