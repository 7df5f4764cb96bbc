import type { care as english } from '../en/care';

export const care: typeof english = {
  types: {
    vet: 'Vétérinaire',
    farrier: 'Maréchal',
    osteopath: 'Ostéopathe',
    dentist: 'Dentiste',
    vaccination: 'Vaccination',
    deworming: 'Vermifuge',
    other: 'Autre soin',
  },
  diseases: {
    influenza: 'Grippe',
    ehv: 'Rhinopneumonie',
    tetanus: 'Tétanos',
    rabies: 'Rage',
    west_nile: 'West Nile',
    strangles: 'Gourme',
  },
  kinds: {
    farrier: 'Maréchal',
    deworming: 'Vermifuge ou copro',
    dentist: 'Dentiste',
    osteopath: 'Ostéopathe',
    vet: 'Bilan vétérinaire',
    influenza: 'Vaccin grippe',
    ehv: 'Vaccin rhino',
    tetanus: 'Vaccin tétanos',
    rabies: 'Vaccin rage',
    west_nile: 'Vaccin West Nile',
    strangles: 'Vaccin gourme',
  },
  trades: {
    vet: 'Vétérinaire',
    farrier: 'Maréchal-ferrant',
    osteopath: 'Ostéopathe',
    dentist: 'Dentiste',
    other: 'Autre',
  },
  sexes: { mare: 'Jument', stallion: 'Entier', gelding: 'Hongre' },
  statuses: { planned: 'Prévu', done: 'Fait', cancelled: 'Annulé' },
  states: { overdue: 'En retard', soon: 'Bientôt', booked: 'Prévu', fine: 'À jour' },
};
