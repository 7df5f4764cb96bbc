import type { health as english } from '../en/health';

export const health: typeof english = {
  lead: {
    label: 'Me prévenir',
    atTheTime: 'À l’heure prévue',
    minutes_one: '{{count}} min avant',
    minutes_other: '{{count}} min avant',
    hours_one: '{{count}} heure avant',
    hours_other: '{{count}} heures avant',
    days_one: '{{count}} jour avant',
    days_other: '{{count}} jours avant',
    weeks_one: '{{count}} semaine avant',
    weeks_other: '{{count}} semaines avant',
  },
  routes: {
    oral: 'Voie orale',
    intramuscular: 'Intramusculaire',
    intravenous: 'Intraveineuse',
    skin: 'Voie cutanée',
    eye: 'Voie oculaire',
    inhaled: 'Inhalation',
    other: 'Autre voie',
  },
};
