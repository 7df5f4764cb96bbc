import { LOCALES, withFirstOfMonth } from '@licol/domain/common/language';
import { localTime, type Day } from '@licol/domain/common/time';
import { language } from './page';

const en = {
  gone: {
    title: 'This link is no longer valid',
    body: 'Its days are over, or the owner has withdrawn it. Ask them for a new one.',
  },
  notYet: (day: string) => ({
    title: `This page opens on ${day}`,
    body: 'Keep the link. From that day, it shows what to give and who to call.',
  }),
  noHorses: { title: 'No horse to look after', body: 'Ask the owner if you expected one.' },
  unreachable: { title: 'No connection', body: 'Check your signal. This page tries again by itself.' },
  intro: (name: string, owner: string) =>
    `Hello ${name}. Tick what you give: ${owner} sees it, under your name.`,
  terms: (day: string) => `This link works until the end of ${day}. Keep it to yourself.`,
  fresh: (time: string) => `Updated ${time}`,
  offline: 'Not up to date',
  stale: (moment: string) =>
    `No connection. This list dates from ${moment}: someone may have given a dose since.`,
  warning: (text: string) => `Health: ${text}`,
  doses: 'To give today',
  noDoses: 'No medicine today.',
  yesterday: 'Yesterday',
  statuses: {
    given: 'Done',
    skipped: 'Not to be given',
    later: '',
    due: 'Due now',
    missed: 'Not ticked',
    unrecorded: 'Not ticked',
    saving: 'Saving…',
  },
  tickedBy: (name: string, time: string) => `Ticked by ${name} at ${time}`,
  replaces: (dose: string) => `New amount. It was ${dose}.`,
  doubled: 'Double dose: it was ticked by more than one person. Call the owner.',
  tickNotSaved: 'Not saved: nobody else sees this. Check your signal and tap again.',
  withdrawn: 'Not saved: it is no longer on the list. If you gave it, tell the owner.',
  notSaved: (reason: string) => `Not saved. ${reason}`,
  whenNeeded: 'Only when needed: ask first',
  ration: 'Feed',
  rationParts: { morning: 'Morning', midday: 'Midday', evening: 'Evening', forage: 'Forage', notes: 'Notes' },
  visits: 'Today’s appointments',
  instructions: 'Instructions',
  contacts: 'Who to call',
  who: { owner: 'Owner', vet: 'Vet', farrier: 'Farrier' },
  call: 'Call',
  sentNotes: 'Your notes',
  note: 'Leave a note',
  send: 'Send the note',
  noteNotSaved: 'Your note was not sent. Check your signal and send it again.',
};

const fr: typeof en = {
  gone: {
    title: 'Ce lien n’est plus valable',
    body: 'Ses dates sont passées, ou le propriétaire l’a retiré. Demandez-lui-en un nouveau.',
  },
  notYet: (day) => ({
    title: `Cette page s’ouvre le ${day}`,
    body: 'Gardez le lien. Dès ce jour-là, il indique quoi donner et qui appeler.',
  }),
  noHorses: { title: 'Aucun cheval à soigner', body: 'Si cela vous étonne, demandez au propriétaire.' },
  unreachable: { title: 'Pas de connexion', body: 'Vérifiez votre réseau. La page réessaie toute seule.' },
  intro: (name, owner) => `Bonjour ${name}. Cochez ce que vous donnez\u00a0: ${owner} le voit, à votre nom.`,
  terms: (day) => `Ce lien fonctionne jusqu’au ${day} inclus. Gardez-le pour vous.`,
  fresh: (time) => `À jour à ${time}`,
  offline: 'Pas à jour',
  stale: (moment) =>
    `Pas de connexion. Cette liste date du ${moment}\u00a0: quelqu’un a pu faire un soin depuis.`,
  warning: (text) => `Santé\u00a0: ${text}`,
  doses: 'Soins du jour',
  noDoses: 'Aucun traitement aujourd’hui.',
  yesterday: 'Hier',
  statuses: {
    given: 'Fait',
    skipped: 'À ne pas donner',
    later: '',
    due: 'Maintenant',
    missed: 'Non coché',
    unrecorded: 'Non coché',
    saving: 'Envoi…',
  },
  tickedBy: (name, time) => `Coché par ${name} à ${time}`,
  replaces: (dose) => `Nouvelle dose. Avant\u00a0: ${dose}.`,
  doubled: 'Double dose\u00a0: plusieurs personnes l’ont cochée. Appelez le propriétaire.',
  tickNotSaved:
    'Non enregistré\u00a0: personne d’autre ne le voit. Vérifiez votre réseau et touchez à nouveau.',
  withdrawn:
    'Non enregistré\u00a0: ce soin n’est plus sur la liste. Si vous l’avez donné, prévenez le propriétaire.',
  notSaved: (reason) => `Non enregistré. ${reason}`,
  whenNeeded: 'Seulement si besoin\u00a0: demandez d’abord',
  ration: 'Ration',
  rationParts: { morning: 'Matin', midday: 'Midi', evening: 'Soir', forage: 'Fourrage', notes: 'Remarques' },
  visits: 'Rendez-vous du jour',
  instructions: 'Consignes',
  contacts: 'Qui appeler',
  who: { owner: 'Propriétaire', vet: 'Vétérinaire', farrier: 'Maréchal' },
  call: 'Appeler',
  sentNotes: 'Vos mots',
  note: 'Laisser un mot',
  send: 'Envoyer le mot',
  noteNotSaved: 'Votre mot n’est pas parti. Vérifiez votre réseau et renvoyez-le.',
};

export const words = { en, fr }[language];

const days = new Intl.DateTimeFormat(LOCALES[language], {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export const dayWords = (day: Day) => withFirstOfMonth(days.format(Date.parse(day)), language);

export function momentWords(instant: string, zone: string) {
  const { day, time } = localTime(instant, zone);
  return `${dayWords(day)}, ${time}`;
}
