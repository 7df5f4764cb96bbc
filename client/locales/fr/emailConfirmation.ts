export const emailConfirmation = {
  title: 'Confirmez votre e-mail',
  why: 'Assurez-vous de recevoir les alertes de chute et les liens de mot de passe.',
  send: 'Recevoir un code',
  sentTo: 'Un code a été envoyé à {{email}}. Regardez aussi dans vos indésirables.',
  code: 'Code à {{digits}} chiffres',
  confirm: 'Confirmer',
  sendAgain: 'Renvoyer un code',
  sentAgain: 'Nouveau code envoyé',
  confirmed: 'E-mail confirmé',
};
