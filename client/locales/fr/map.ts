import type { map as english } from '../en/map';

export const map: typeof english = {
  osmCredit: '© les contributeurs d’OpenStreetMap',
  noMap:
    'Cette version n’a pas la clé Google Maps dont Android a besoin pour afficher une carte. Tout le reste fonctionne.',
  you: 'Votre position',
  sheet: { grow: 'Voir plus', shrink: 'Voir la carte' },
};
