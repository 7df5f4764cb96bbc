import { inLanguage, type Language } from '@licol/domain/common/language';
import { escape } from 'es-toolkit';

const WORDS = {
  en: {
    form: ['Choose a new password', 'Your other phones will be signed out.'],
    done: ['Password changed', 'Open Licol and sign in with your new password.'],
    expired: ['This link has expired', 'Ask for a new one from the sign-in screen of Licol.'],
    field: 'New password',
    submit: 'Change password',
  },
  fr: {
    form: ['Choisissez un nouveau mot de passe', 'Vos autres téléphones seront déconnectés.'],
    done: ['Mot de passe modifié', 'Ouvrez Licol et connectez-vous avec votre nouveau mot de passe.'],
    expired: ['Ce lien a expiré', 'Demandez-en un autre depuis l’écran de connexion de Licol.'],
    field: 'Nouveau mot de passe',
    submit: 'Changer le mot de passe',
  },
};

export function resetPage(language: Language, step: 'form' | 'done' | 'expired', fault = '') {
  const words = WORDS[language];
  const [title, explanation] = words[step];
  const form = `<form method="post">
    <label for="password">${words.field}</label>
    <input id="password" name="password" type="password" autocomplete="new-password" required>
    <p role="alert">${escape(inLanguage(fault, language))}</p>
    <button>${words.submit}</button>
  </form>`;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Licol</title>
<link rel="stylesheet" href="reset-password.css">
<main>
  <header>Licol</header>
  <h1>${title}</h1>
  <p>${explanation}</p>
  ${step === 'form' ? form : ''}
</main>
</html>`;
}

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
