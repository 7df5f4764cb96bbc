import type { Language } from '@licol/domain/common/language';

export const resetMail = (language: Language, link: string, minutes: number) =>
  ({
    en: {
      subject: 'Reset your Licol password',
      text: `Open this link to choose a new password. It works once, within ${minutes} minutes.\n\n${link}\n\nIf you did not ask for it, ignore this message: your password stays as it is.`,
    },
    fr: {
      subject: 'Réinitialisez votre mot de passe Licol',
      text: `Ouvrez ce lien pour choisir un nouveau mot de passe. Il est valable une fois, pendant ${minutes} minutes.\n\n${link}\n\nSi vous n’avez rien demandé, ignorez ce message : votre mot de passe ne change pas.`,
    },
  })[language];

export const confirmationMail = (language: Language, code: string, minutes: number) =>
  ({
    en: {
      subject: `${code} is your Licol code`,
      text: `To confirm your address, type this code under Profile in Licol within ${minutes} minutes.\n\n${code}\n\nGive it to nobody. If you did not ask for it, ignore this message.`,
    },
    fr: {
      subject: `${code} est votre code Licol`,
      text: `Pour confirmer votre adresse, saisissez ce code dans le Profil de Licol d’ici ${minutes} minutes.\n\n${code}\n\nNe le donnez à personne. Si vous n’avez rien demandé, ignorez ce message.`,
    },
  })[language];
