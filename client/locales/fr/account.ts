import type { account as english } from '../en/account';
import { changes } from './changes';

export const account: typeof english = {
  changes,
  email: 'E-mail',
  name: 'Votre nom',
  welcome: {
    tagline: 'Des soins à jour.\nDes chemins à votre porte.',
    prompt: 'Connectez-vous pour continuer. Vous reviendrez ici aussitôt.',
    expired:
      'Votre session a pris fin. Reconnectez-vous : rien n’est perdu sur ce téléphone. Si votre compte est introuvable, recréez-le avec le même e-mail.',
    deleted: 'Ce compte a été supprimé. Sa copie et ses rappels ont été effacés de ce téléphone.',
    signIn: 'Connexion',
    signUp: 'Inscription',
    signInAction: 'Se connecter',
    signUpAction: 'Créer mon compte',
    guest: 'Découvrir sans compte',
    notNow: 'Plus tard',
  },
  social: {
    continue: 'Continuer avec {{name}}',
    provider_failed: 'La connexion a échoué. Réessayez, ou utilisez votre e-mail.',
    no_email: 'Ce service n’a pas transmis votre adresse e-mail, dont Licol a besoin.',
    email_in_use:
      'Un compte utilise déjà cette adresse. Connectez-vous avec son mot de passe, ou réinitialisez-le.',
  },
  password: {
    label: 'Mot de passe',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe',
    hint: 'Utilisez 8 caractères ou plus.',
    show: 'Afficher le mot de passe',
    hide: 'Masquer le mot de passe',
    changed: 'Mot de passe modifié',
    otherPhones: 'Vos autres téléphones seront déconnectés.',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Mot de passe oublié',
    body: 'Nous vous envoyons par e-mail un lien pour choisir un nouveau mot de passe.',
    send: 'Envoyer le lien',
    sentTitle: 'Consultez vos e-mails',
    sentBody: 'Si {{email}} a un compte, un lien est en route. Il est valable une heure.',
    back: 'Retour à la connexion',
  },
  profile: {
    title: 'Profil',
    edit: 'Modifier le profil',
    nameHint: 'Affiché sur vos balades publiques et vos commentaires.',
    guest:
      'Avec un compte, suivez les soins de vos chevaux, enregistrez vos balades et choisissez vos contacts d’urgence.',
    riding: 'Chevaux et balades',
    preferences: 'Préférences',
    account: 'Compte',
    about: 'À propos',
    language: 'Langue',
    currency: 'Devise',
    currencyHint: 'Change le symbole. Les montants ne sont pas convertis.',
  },
  rows: {
    EmergencyContacts: 'Contacts d’urgence',
    NotificationSettings: 'Notifications',
    MyRides: 'Mes balades',
    Practitioners: 'Praticiens',
    SavedPlaces: 'Lieux et cartes hors ligne',
    BlockedRiders: 'Cavaliers bloqués',
    ChangePassword: 'Changer le mot de passe',
    YourData: 'Vos données et leur export',
    FailureLog: 'Journal des erreurs',
    DataCredits: 'Sources des données',
  },
  earlierCopy: {
    title: 'Garder les données de ce téléphone ?',
    body: 'Ce téléphone contient les chevaux, soins et balades d’un ancien compte à cette adresse, que le serveur n’a plus.',
    carry: 'Les reprendre',
    erase: 'Les effacer',
    undecided:
      'Votre compte est prêt, et les données sont toujours là. Connectez-vous quand vous aurez choisi.',
  },
  failures: {
    intro:
      'Ce qui a échoué sur ce téléphone, pour la personne qui vous aide. Il n’y a ni mot de passe, ni position, ni texte saisi.',
    share: 'Partager le journal',
    clear: 'Vider le journal',
    emptyTitle: 'Aucune erreur',
    emptyBody: 'Si quelque chose échoue sur ce téléphone, c’est noté ici pour que vous puissiez le partager.',
  },
  signOut: {
    action: 'Se déconnecter',
    anyway: 'Me déconnecter quand même',
    title: 'Se déconnecter ?',
    body: 'Les rappels de ce téléphone s’arrêtent jusqu’à votre prochaine connexion.',
    unsent_one:
      '{{count}} modification n’a pas été envoyée. Elle attendra sur ce téléphone que vous vous y reconnectiez.',
    unsent_other:
      '{{count}} modifications n’ont pas été envoyées. Elles attendront sur ce téléphone que vous vous y reconnectiez.',
    riding: 'Une balade est en cours : l’enregistrement et la détection de chute vont s’arrêter.',
  },
  stored: {
    title: 'Vos données',
    intro: 'Licol conserve ce que vous saisissez, rien de plus. Il n’ajoute ni publicité ni traceur.',
    account: {
      title: 'Votre compte',
      body: 'Vos e-mail, nom, photo, langue et devise. Votre mot de passe n’est conservé que sous une forme illisible.',
    },
    horses: {
      title: 'Vos chevaux',
      body: 'Leurs identité, soins, traitements, mesures, dépenses et documents, ainsi que vos praticiens. Seules les personnes avec qui vous partagez un cheval le voient.',
    },
    position: {
      title: 'Là où vous montez',
      body: 'Vos lieux, parcours, notes de chemin et balades. La position depuis laquelle vous consultez la carte sert à vous répondre et n’est pas conservée.',
    },
    safety: {
      title: 'Sécurité',
      body: 'Vos contacts d’urgence, vos alertes, et votre position pendant un partage ou avec une heure de retour. Toute personne ayant un lien de suivi voit votre position jusqu’à la fin du partage.',
    },
    shared: {
      title: 'Ce que voient les autres',
      body: 'Votre nom, vos commentaires et les balades que vous rendez publiques, avec leurs photos. Une balade publique masque tout ce qui est à moins de 200 m de ses extrémités et de vos lieux enregistrés. Les notes partagées et les lieux proposés ne portent jamais votre nom.',
    },
    phone: {
      title: 'Sur ce téléphone',
      body: 'Une copie de vos données, pour les ouvrir sans réseau. La déconnexion la masque. La suppression du compte l’efface.',
    },
  },
  export: {
    title: 'Gardez une copie',
    body: 'Téléchargez tout en un fichier zip : soins, balades, photos et documents.',
    action: 'Exporter mes données',
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'Tout disparaît, définitivement',
    body: 'Vos chevaux avec leurs soins, documents et photos. Vos balades privées et publiques, vos mentions J’aime et vos commentaires. Vos contacts, lieux et liens de suivi. La copie et les rappels de ce téléphone.',
    action: 'Supprimer mon compte',
    question: 'Supprimer votre compte ?',
    final: 'Cette action est irréversible.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé',
  },
};
