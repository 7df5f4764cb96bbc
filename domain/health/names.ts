import type { Language } from '../common/language';
import { ROUTES } from './treatment';

export const ROUTE_NAMES: Record<Language, Record<(typeof ROUTES)[number], string>> = {
  en: {
    oral: 'By mouth',
    intramuscular: 'Intramuscular',
    intravenous: 'Intravenous',
    skin: 'On the skin',
    eye: 'In the eye',
    inhaled: 'Inhaled',
    other: 'Other route',
  },
  fr: {
    oral: 'Voie orale',
    intramuscular: 'Intramusculaire',
    intravenous: 'Intraveineuse',
    skin: 'Voie cutanée',
    eye: 'Voie oculaire',
    inhaled: 'Inhalation',
    other: 'Autre voie',
  },
};
