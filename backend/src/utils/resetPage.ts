import { inLanguage, type Language } from '@licol/domain/common/language';
import { escape } from 'es-toolkit';

const WORDS = {
  en: {
    form: [
      'Choose a new password',
      'Your phones will be signed out, and your links (live share, neighbour, calendar) will stop working.',
    ],
    done: ['Password changed', 'Open Licol and sign in with your new password.'],
    reclaimed: [
      'Password changed',
      'Sign in, then open Emergency contacts under Profile. Your address had not been confirmed, so your contacts were unlinked as a precaution: invite yours again, and delete any that you do not know.',
    ],
    expired: ['This link has expired', 'Ask for a new one from the sign-in screen of Licol.'],
    field: 'New password',
    submit: 'Change password',
  },
  fr: {
    form: [
      'Choisissez un nouveau mot de passe',
      'Vos téléphones seront déconnectés, et vos liens (partage en direct, voisin, agenda) ne fonctionneront plus.',
    ],
    done: ['Mot de passe modifié', 'Ouvrez Licol et connectez-vous avec votre nouveau mot de passe.'],
    reclaimed: [
      'Mot de passe modifié',
      'Connectez-vous, puis ouvrez Contacts d’urgence dans le Profil. Votre adresse n’était pas confirmée, vos contacts ont donc été déliés par précaution : invitez à nouveau les vôtres et supprimez ceux que vous ne connaissez pas.',
    ],
    expired: ['Ce lien a expiré', 'Demandez-en un autre depuis l’écran de connexion de Licol.'],
    field: 'Nouveau mot de passe',
    submit: 'Changer le mot de passe',
  },
};

export function resetPage(language: Language, step: 'form' | 'done' | 'reclaimed' | 'expired', fault = '') {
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
