import type { Language } from '@licol/domain/common/language';
import { EMERGENCY_NUMBER } from '@licol/domain/safety/rescue';

const NEEDS_APP = {
  en: 'To accept, open this link on a phone that has the Licol app. If yours does not, install it and come back here.',
  fr: 'Pour accepter, ouvrez ce lien sur un téléphone équipé de l’appli Licol. Sinon, installez-la puis revenez ici.',
};

const en = {
  connecting: { title: 'Connecting…' },
  closed: {
    ended: { title: 'Sharing ended', body: 'This link shows no position.' },
    unknown: {
      title: 'No position has reached this link',
      body: `If it came with an alert, do not wait: use the position in the message and call the rider, or ${EMERGENCY_NUMBER}.`,
      hint: 'Their phone may have no data signal. Keep this page open: it checks again by itself.',
    },
    cleared: { title: 'The rider is OK', body: 'They gave the all-clear.', hint: 'Sharing ended.' },
    alert_expired: {
      title: 'This alert has expired',
      body: 'The rider gave no all-clear. If you have not heard from them, call them.',
      hint: 'Sharing ended.',
    },
  },
  live: 'Live',
  stale: 'No recent position',
  reconnecting: 'Reconnecting…',
  lastSeen: (ago: string) => `Last seen ${ago} ago`,
  notSeen: 'Waiting for a first position',
  position: 'Last position',
  directions: 'Directions',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  credit: '© OpenStreetMap contributors, GeoNames',
  fall: (rider: string) => `${rider} may have fallen`,
  fallDetail: (time: string, place: string | null) =>
    `Detected at ${time}. Position: ${place ?? 'unknown'}. Call them, and then for help if there is no answer.`,
  late: (rider: string) => `${rider} is late`,
  lateDetail: (time: string) =>
    `They planned to be back by ${time}, and may only be out of signal. Call them, and then for help if there is no answer.`,
  lateClearedDetail: (time: string) => `They were not back by ${time}, but have given the all-clear.`,
  plannedRoute: (title: string) => `Planned route, dashed: ${title}`,
  call: `Call ${EMERGENCY_NUMBER}`,
  allClear: (rider: string) => `${rider} is OK`,
  allClearDetail: (time: string) => `The fall alert of ${time} was cancelled.`,
  invitation: (rider: string) => ({
    title: `${rider} asks you to be their emergency contact`,
    body: 'If they fall while riding, or are late back, you get an alert with their position.',
    hint: 'To accept, open this link on a phone that has the Licol app. Without it, they can still reach you by SMS.',
  }),
  horseInvitation: (owner: string, horses: string) => ({
    title: `${owner} shares ${horses} with you`,
    body: 'You will see the care to come, what was done, and by whom.',
    hint: NEEDS_APP.en,
  }),
  handOver: (owner: string, horse: string) => ({
    title: `${owner} hands ${horse} over to you`,
    body: 'The horse’s identity, health history and papers become yours.',
    hint: NEEDS_APP.en,
  }),
  openApp: 'Open in Licol',
  invitationGone: {
    title: 'This invitation is no longer valid',
    body: 'It has been used, or is over a week old. Ask for a new one.',
  },
  unreachable: { title: 'That didn’t work', body: 'Check your signal and reload this page.' },
};

const fr: typeof en = {
  connecting: { title: 'Connexion…' },
  closed: {
    ended: { title: 'Partage terminé', body: 'Ce lien n’affiche aucune position.' },
    unknown: {
      title: 'Aucune position reçue sur ce lien',
      body: `S’il accompagne une alerte, n’attendez pas\u00a0: utilisez la position du message et appelez le cavalier, ou le ${EMERGENCY_NUMBER}.`,
      hint: 'Son téléphone n’a peut-être pas accès à Internet. Gardez cette page ouverte\u00a0: elle s’actualise toute seule.',
    },
    cleared: { title: 'Tout va bien', body: 'Le cavalier a levé l’alerte.', hint: 'Partage terminé.' },
    alert_expired: {
      title: 'Cette alerte a expiré',
      body: 'Le cavalier ne l’a pas levée. Si vous êtes sans nouvelles, appelez-le.',
      hint: 'Partage terminé.',
    },
  },
  live: 'En direct',
  stale: 'Pas de position récente',
  reconnecting: 'Reconnexion…',
  lastSeen: (ago) => `Dernier signal il y a ${ago}`,
  notSeen: 'En attente d’une première position',
  position: 'Dernière position',
  directions: 'Itinéraire',
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  credit: '© les contributeurs d’OpenStreetMap, GeoNames',
  fall: (rider) => `${rider} a peut-être fait une chute`,
  fallDetail: (time, place) =>
    `Détectée à ${time}. Position\u00a0: ${place ?? 'inconnue'}. Appelez son téléphone puis, sans réponse, les secours.`,
  late: (rider) => `${rider} est en retard`,
  lateDetail: (time) =>
    `Son retour était prévu à ${time}. Ce n’est peut-être qu’un manque de réseau. Appelez son téléphone puis, sans réponse, les secours.`,
  lateClearedDetail: (time) => `Son retour était prévu à ${time}. L’alerte est levée.`,
  plannedRoute: (title) => `Parcours prévu, en pointillés\u00a0: ${title}`,
  call: `Appeler le ${EMERGENCY_NUMBER}`,
  allClear: (rider) => `${rider} va bien`,
  allClearDetail: (time) => `L’alerte de chute de ${time} a été annulée.`,
  invitation: (rider) => ({
    title: `${rider} vous demande d’être son contact d’urgence`,
    body: 'En cas de chute à cheval ou de retard, vous recevez une alerte avec sa position.',
    hint: 'Pour accepter, ouvrez ce lien sur un téléphone équipé de l’appli Licol. Sans elle, vous restez joignable par SMS.',
  }),
  horseInvitation: (owner, horses) => ({
    title: `${owner} partage ${horses} avec vous`,
    body: 'Vous verrez les soins à venir, ce qui a été fait, et par qui.',
    hint: NEEDS_APP.fr,
  }),
  handOver: (owner, horse) => ({
    title: `${owner} vous transmet ${horse}`,
    body: 'L’identité du cheval, son suivi de santé et ses documents deviennent les vôtres.',
    hint: NEEDS_APP.fr,
  }),
  openApp: 'Ouvrir dans Licol',
  invitationGone: {
    title: 'Cette invitation n’est plus valable',
    body: 'Elle a déjà servi, ou date de plus d’une semaine. Demandez-en une nouvelle.',
  },
  unreachable: { title: 'Cela n’a pas fonctionné', body: 'Vérifiez votre réseau et rechargez la page.' },
};

export const TEXTS: Record<Language, typeof en> = { en, fr };
