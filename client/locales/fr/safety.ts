import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  contacts: {
    title: 'Contacts d’urgence',
    intro:
      'Si vous tombez en balade avec la détection de chute activée, Licol tente de joindre ces personnes.',
    emptyTitle: 'Qui prévenir en cas de chute\u00a0?',
    emptyBody: 'Ajoutez jusqu’à {{max}} personnes. Il en faut au moins une pour la détection de chute.',
    add: 'Ajouter un contact',
    full: 'Vous avez {{max}} contacts, le maximum. Supprimez-en un pour en ajouter un autre.',
    edit: 'Modifier {{name}}',
    invite: 'Envoyer une invitation',
    riders: 'Ils comptent sur vous',
    ridersByEmail: 'Leurs alertes vous parviennent par e-mail, et ici quand Licol est ouvert.',
    ridersInApp: 'Leurs alertes vous parviennent ici, seulement quand Licol est ouvert.',
  },
  reach: {
    automatic: {
      label: 'Alerte automatique',
      detail:
        'Compte associé\u00a0: {{name}}. L’alerte part toute seule, par e-mail et dans Licol si l’appli est ouverte.',
    },
    appOnly: {
      label: 'Si Licol est ouvert',
      detail: 'Compte associé\u00a0: {{name}}. L’alerte n’arrive toute seule que si son appli est ouverte.',
    },
    sms: {
      label: 'SMS à envoyer vous-même',
      detail:
        'Licol rédige le SMS, mais c’est à vous de l’envoyer. Invitez ce contact pour que l’alerte parte toute seule.',
    },
  },
  form: {
    newTitle: 'Nouveau contact',
    editTitle: 'Modifier le contact',
    name: 'Nom',
    phone: 'Téléphone',
    phoneHint: 'Un numéro de portable. Pour l’étranger, commencez par +.',
    savedAs: 'Sera enregistré ainsi\u00a0: {{number}}',
    linked: 'Compte associé\u00a0: {{name}}.',
    delete: 'Supprimer le contact',
    deleteTitle: 'Supprimer {{name}}\u00a0?',
    deleteBody: 'Ce contact ne sera plus prévenu. Sans aucun contact, la détection de chute se désactive.',
  },
  unlink: {
    action: 'Dissocier',
    title: 'Dissocier le compte «\u00a0{{name}}\u00a0»\u00a0?',
    body: 'Ce contact ne sera plus prévenu que par un SMS que vous enverrez.',
  },
  withdraw: {
    action: 'Arrêter les alertes',
    title: 'Ne plus veiller sur {{name}}\u00a0?',
    body: 'Licol ne vous préviendra plus en cas de chute. Dites-le-lui, pour que quelqu’un prenne le relais.',
  },
  invitation: {
    title: 'Invitation',
    message:
      'Je cherche un contact d’urgence sur Licol, à prévenir si je tombe de cheval. Pour accepter\u00a0: {{url}}',
    question: '{{name}} vous demande d’être son contact d’urgence',
    alerts: 'En cas de chute à cheval, vous recevez une alerte avec sa position.',
    rides: 'Vous pourrez suivre en direct les balades partagées avec vous.',
    privacy: 'Votre nom lui est communiqué, jamais votre position. Vous pouvez arrêter à tout moment.',
    accept: 'Accepter',
    accepted: 'Vous êtes maintenant son contact d’urgence.',
    goneTitle: 'Cette invitation n’est plus valable',
    goneBody: 'Elle a déjà servi, ou date de plus d’une semaine. Demandez-en une nouvelle.',
  },
  watch: {
    label: 'Détection de chute',
    status: {
      off: 'Désactivée',
      ready: 'Démarre avec l’enregistrement',
      starting: 'Démarrage…',
      watching: 'Surveillance en cours',
      paused: 'Interrompue',
    },
    paused: 'Le capteur de mouvement s’est arrêté. Une chute passerait inaperçue.',
    cannotNotify: 'Sans notifications, Licol ne peut pas vous avertir si la détection s’interrompt.',
    noContact: {
      title: 'Ajoutez d’abord un contact d’urgence',
      body: 'La détection de chute a besoin de quelqu’un à prévenir.',
    },
    denied: {
      title: 'Licol n’a pas accès aux mouvements',
      body: 'Autorisez-le dans les réglages du téléphone pour détecter les chutes.',
    },
    missing: {
      title: 'Ce téléphone n’a pas de capteur de mouvement',
      body: 'Il ne peut pas détecter une chute. Le partage en direct reste possible.',
    },
  },
  pocket: {
    title: 'Mode poche',
    body: 'Rangez le téléphone tel quel. Le verrouiller ou quitter Licol interrompt la détection.',
    unlock: 'Maintenir pour déverrouiller',
  },
  alarm: {
    imOk: 'Je vais bien',
    sendNow: 'Envoyer maintenant',
    seconds_one: 'seconde',
    seconds_other: 'secondes',
    position: 'Votre position',
    unknown: 'inconnue',
    call: 'Appeler le {{number}}',
    openSms: 'Ouvrir le SMS',
    standing: 'Votre alerte de chute est toujours en cours.',
    show: 'Voir',
    nothingSent: 'Alerte annulée. Rien n’a été envoyé.',
    countdown: {
      title: 'Avez-vous chuté\u00a0?',
      body: 'Sans réponse de votre part, Licol donne l’alerte à vos contacts d’urgence.',
    },
    unsent: {
      title: 'Alerte pas encore envoyée',
      body: 'Licol continue d’essayer de joindre le serveur. Le SMS passera peut-être avant\u00a0: envoyez-le.',
    },
    sent: {
      title: 'Alerte envoyée',
      body: 'Vos contacts ont un lien pour vous retrouver. En cas de blessure, restez sur place.',
    },
    partlySent: {
      title: 'Alerte envoyée à certains contacts',
      body: 'Pour joindre les autres, envoyez le SMS.',
    },
    failed: {
      title: 'Personne n’a été joint automatiquement',
      body: 'Envoyez le SMS, ou appelez les secours.',
    },
    cancelling: {
      title: 'Annulation en cours',
      body: 'Le serveur ne le sait pas encore. S’il alerte vos contacts, ils seront rassurés dès le retour du réseau.',
    },
    cancelled: {
      title: 'Alerte annulée',
      body: 'Elle a peut-être déjà été lue\u00a0: un message de fin d’alerte la suit.',
    },
  },
  status: {
    delivered: 'Reçu',
    emailed: 'E-mail envoyé',
    composerOpened: 'SMS préparé',
    waiting: 'En attente',
    failed: 'Échec',
  },
  share: {
    title: 'Partage en direct',
    live: 'En direct',
    offTitle: 'Aucun partage en cours',
    off: 'Personne ne voit votre position',
    stopUnsent: 'Arrêt en cours\u00a0: le lien reste actif tant que le serveur n’est pas joint',
    unconfirmed: 'Le lien fonctionnera dès que le serveur sera joint',
    noSignal: 'Pas de réseau\u00a0: les positions partiront plus tard',
    noPosition: 'Aucune position envoyée',
    lastSent: 'Dernière position envoyée\u00a0: {{time}}',
    terms:
      'Toute personne ayant ce lien peut vous suivre pendant l’enregistrement, sans compte. Il expire à la fin de la balade, ou à {{time}}.',
    showLink: 'Afficher le lien',
    shareLink: 'Partager le lien',
    contacts: 'Prévenir vos contacts',
    pickHint: 'Les contacts associés reçoivent un message. Pour les autres, Licol prépare un SMS.',
    send: 'Envoyer le lien',
    start: 'Démarrer le partage',
    stop: 'Arrêter le partage',
  },
  inbox: { open: 'Voir sur la carte' },
  notification: {
    lapsed: {
      title: 'Votre session a pris fin',
      body: 'La balade continue, sans partage en direct ni alerte automatique. Mettez-la en pause pour vous reconnecter.',
    },
    countdown: {
      title: 'Avez-vous chuté\u00a0?',
      body: 'Sans réponse, l’alerte se déclenche d’ici 30 secondes.',
    },
    raised: {
      title: 'Alerte de chute déclenchée',
      body: 'Ouvrez Licol pour voir qui a été joint et envoyer le SMS.',
    },
    paused: {
      title: 'Détection de chute interrompue',
      body: 'Une chute passerait inaperçue. Ouvrez Licol pour la relancer.',
    },
  },
  sms: {
    fall: 'Alerte Licol\u00a0: j’ai peut-être fait une chute de cheval à {{time}}. Position\u00a0: {{position}}. Appelez-moi, ou le 112 si je ne réponds pas. {{url}}',
    allClear: 'Licol\u00a0: je vais bien, ne tenez pas compte de mon alerte de chute.',
    share: 'Ma balade en direct\u00a0: {{url}}',
  },
};
