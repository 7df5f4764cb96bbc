import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  contacts: {
    title: 'Contacts d’urgence',
    intro:
      'S’il détecte une chute, ou si vous dépassez votre heure de retour, Licol tente de joindre ces personnes.',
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
    numberTaken: '{{name}} a déjà ce numéro.',
    willUnlink:
      'Changer de numéro dissocie le compte «\u00a0{{name}}\u00a0». Renvoyez une invitation pour rétablir l’alerte automatique.',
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
    alerts: 'En cas de chute à cheval ou de retard, vous recevez une alerte avec sa position.',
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
    paused: 'Le capteur de mouvement s’est arrêté ou a ralenti. Une chute passerait inaperçue.',
    cannotNotify: 'Sans notifications, Licol ne peut pas vous avertir si la détection s’interrompt.',
    tooQuiet:
      'Montez le volume. Licol tente de le faire pour la sirène, mais un téléphone verrouillé peut refuser.',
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
    hidesCard: 'Déverrouillez\u00a0: Licol a un message pour vous.',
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
    textThem: 'Leur envoyer un SMS',
    keepsTrying: 'Le serveur continue d’essayer de joindre les contacts associés.',
    cancelUnsent: 'Le serveur ignore encore que tout va bien.',
    show: 'Voir',
    nothingSent: 'Alerte annulée. Rien n’a été envoyé.',
    countdown: {
      title: 'Avez-vous chuté\u00a0?',
      body: 'Sans réponse de votre part, Licol donne l’alerte à vos contacts d’urgence.',
    },
    fall: {
      standing: 'Votre alerte de chute est toujours en cours.',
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
    late: {
      standing: 'Votre alerte de retard est toujours en cours.',
      neverHeld: {
        title: 'Personne ne vous sait encore en retard',
        body: 'Votre heure de retour n’a pas atteint le serveur. Vos contacts seront prévenus dès le retour du réseau.',
      },
      unsent: {
        title: 'Vous êtes en retard',
        body: 'Vos contacts ont peut-être été prévenus. Licol interroge le serveur.',
      },
      sent: {
        title: 'Vos contacts vous savent en retard',
        body: 'Ils ont votre dernière position. Rassurez-les si tout va bien.',
      },
      partlySent: {
        title: 'Certains contacts vous savent en retard',
        body: 'Ils ont votre dernière position. Rassurez-les si tout va bien.',
      },
      failed: {
        title: 'Vous êtes en retard, et personne n’a été joint',
        body: 'En cas de besoin, fermez ce message et touchez SOS.',
      },
      cancelling: {
        title: 'Vos contacts risquent de vous croire en retard',
        body: 'Le serveur ignore que tout va bien, et son alerte est fixée à {{deadline}}. Trouvez du réseau, ou envoyez-leur un SMS.',
      },
      cancelled: {
        title: 'Alerte de retard levée',
        body: 'Elle était déjà partie\u00a0: un message de fin d’alerte la suit.',
      },
    },
  },
  status: {
    delivered: 'Reçu',
    emailed: 'E-mail envoyé',
    composerOpened: 'SMS préparé',
    waiting: 'En attente',
    retrying: 'Essais en cours',
    failed: 'Échec',
  },
  backBy: {
    label: 'Heure de retour',
    off: 'Prévenir en cas de retard',
    planned: 'Après le départ\u00a0: contacts prévenus à {{deadline}}',
    held: 'Notée par le serveur\u00a0: contacts prévenus à {{deadline}}',
    unsent: 'Pas encore transmise\u00a0: personne ne serait prévenu.',
    changeUnsent: 'Changement non transmis\u00a0: contacts toujours prévenus à {{deadline}}',
    earlier: '15 minutes plus tôt',
    later: '15 minutes plus tard',
    sunset: 'Coucher du soleil {{time}}',
    afterSunset: 'Soleil couché dès {{time}}',
    more: '30 min de plus',
    okAndMore: 'Je vais bien, 30 min de plus',
    nobody: 'Aucun contact n’est associé\u00a0: personne ne serait prévenu.',
    appOnly:
      'Ce serveur n’envoie pas d’e-mail\u00a0: vos contacts ne sont prévenus que si leur Licol est ouvert.',
    cannotNotify: 'Sans notifications, un téléphone verrouillé ne peut pas vous avertir avant vos contacts.',
    inexact:
      'Autorisez «\u00a0Alarmes et rappels\u00a0», sinon un téléphone verrouillé peut vous avertir après vos contacts.',
    needsLink: {
      title: 'Associez d’abord un contact',
      body: 'L’alerte de retard part même si votre téléphone est éteint, donc sans SMS. Il faut un contact qui a accepté votre invitation.',
    },
  },
  help: {
    title: 'Appeler à l’aide',
    call: 'Appeler {{name}}',
    notAllowed: 'Autorisez la localisation pour voir où vous êtes.',
    locationOff: 'Activez la localisation du téléphone pour voir où vous êtes.',
    sendPosition: 'Envoyer ma position',
    vets: 'Vétérinaire',
    addVet: 'Ajouter le numéro du vétérinaire',
  },
  signOut: {
    title: 'Avant de vous déconnecter',
    anyway: 'Se déconnecter quand même',
    standing:
      'Votre alerte est toujours en cours. Après la déconnexion, vous ne pourrez plus la lever, et son lien montrera encore votre position.',
    link: 'Le serveur est injoignable\u00a0: votre lien montrera votre trace et votre dernière position jusqu’à ce que Licol soit ouvert avec du réseau, ou {{time}} au plus tard.',
    alert:
      'Le serveur ignore que tout va bien. Gardez Licol ouvert jusqu’au retour du réseau, sinon il risque d’alerter vos contacts.',
  },
  share: {
    title: 'Partage en direct',
    live: 'En direct',
    offTitle: 'Aucun partage en cours',
    off: 'Personne ne voit votre position',
    onlyIfLate: 'Position visible seulement en cas de retard',
    held: 'Ouvert à vos contacts jusqu’à la fin de l’alerte',
    heldTerms: 'Toute personne ayant ce lien voit où vous êtes tant que votre alerte est en cours.',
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
    countdownLocked: {
      title: 'Avez-vous chuté\u00a0?',
      body: 'Déverrouillez pour annuler. L’alerte se déclenche d’ici 30 secondes.',
    },
    lapsedWithBackBy: {
      title: 'Votre session a pris fin',
      body: 'Votre heure de retour court toujours, sans partage ni alerte de chute. Mettez la balade en pause et reconnectez-vous, sinon vos contacts vous croiront en retard.',
    },
    backBy: {
      title: 'De retour à {{backBy}}\u00a0?',
      body: 'Terminez la balade ou prolongez-la, sinon vos contacts seront prévenus à {{deadline}}.',
    },
    late: {
      title: 'Vous êtes en retard',
      body: 'Ouvrez Licol pour voir qui a été prévenu, ou dire que tout va bien.',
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
    allClear: {
      fall: 'Licol\u00a0: je vais bien, ne tenez pas compte de mon alerte de chute.',
      late: 'Licol\u00a0: je vais bien, ne tenez pas compte d’une éventuelle alerte de retard.',
    },
    position: 'J’ai besoin d’aide en balade. Ma position\u00a0: {{position}}',
    share: 'Ma balade en direct\u00a0: {{url}}',
  },
};
