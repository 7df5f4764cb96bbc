import type { care as english } from '../en/care';

export const care: typeof english = {
  types: {
    vet: 'Vétérinaire',
    farrier: 'Maréchal',
    osteopath: 'Ostéopathe',
    dentist: 'Dentiste',
    vaccination: 'Vaccination',
    deworming: 'Vermifuge',
    other: 'Autre soin',
  },
  diseases: {
    influenza: 'Grippe',
    ehv: 'Rhinopneumonie',
    tetanus: 'Tétanos',
    rabies: 'Rage',
    west_nile: 'West Nile',
    strangles: 'Gourme',
  },
  kinds: {
    farrier: 'Maréchal',
    deworming: 'Vermifuge',
    dentist: 'Dentiste',
    osteopath: 'Ostéopathe',
    vet: 'Bilan vétérinaire',
    influenza: 'Vaccin grippe',
    ehv: 'Vaccin rhino',
    tetanus: 'Vaccin tétanos',
    rabies: 'Vaccin rage',
    west_nile: 'Vaccin West Nile',
    strangles: 'Vaccin gourme',
  },
  trades: {
    vet: 'Vétérinaire',
    farrier: 'Maréchal-ferrant',
    osteopath: 'Ostéopathe',
    dentist: 'Dentiste',
    other: 'Autre',
  },
  sexes: { mare: 'Jument', stallion: 'Entier', gelding: 'Hongre' },
  statuses: { planned: 'Prévu', done: 'Fait', cancelled: 'Annulé' },
  states: { overdue: 'En retard', soon: 'Bientôt', booked: 'Prévu', fine: 'À jour' },
name: 'Nom', notes: 'Notes', suggestions: 'Suggestions', horseCount_one: '{{count}} cheval', horseCount_other: '{{count}} chevaux', days: { yesterday: 'Hier', today: 'Aujourd’hui', tomorrow: 'Demain' }, every: { weeks_one: 'Chaque semaine', weeks_other: 'Toutes les {{count}} sem.', months_one: 'Chaque mois', months_other: 'Tous les {{count}} mois' }, due: { booked: 'Prévu le {{day}}', today: 'À faire aujourd’hui', in_one: 'À faire demain', in_other: 'D’ici {{count}} jours', late_one: '{{count}} jour de retard', late_other: '{{count}} jours de retard', lateSince: 'En retard depuis le {{day}}', fineUntil: 'À jour jusqu’au {{day}}' }, actions: { addCare: 'Ajouter un soin', book: 'Prévoir', view: 'Voir', done: 'Fait' }, toasts: { planned: 'Soin prévu', done: 'Soin noté comme fait', cancelled: 'Rendez-vous annulé', deleted: 'Soin supprimé' }, sections: { unconfirmed: 'À confirmer', upcoming: 'À venir', past: 'Passés' }, home: { guest: 'Bienvenue', promise: 'Leurs soins, toujours à temps.', calm: 'Tout va bien aujourd’hui.', pressing_one: '{{count}} soin vous attend.', pressing_other: '{{count}} soins vous attendent.', nothingDue: 'Aucune visite cette semaine', seeAhead: 'Voir la suite dans l’agenda', more_one: '{{count}} autre', more_other: '{{count}} autres', horses: 'Chevaux', add: 'Ajouter', overdue: '{{count}} en retard', nothingBooked: 'Aucun rendez-vous prévu', search: 'Chercher un cheval', noMatch: 'Aucun cheval ne porte ce nom. Essayez avec moins de lettres.', yard: 'Mon écurie', emptyTitle: 'Ajoutez votre premier cheval', emptyBody: 'Maréchal, vaccins, vétérinaire : tout au même endroit, avec des rappels à temps, même sans réseau.' }, horse: { title: 'Cheval', add: 'Ajouter un cheval', new: 'Nouveau cheval', edit: 'Modifier le cheval', delete: 'Supprimer le cheval', tabs: { care: 'Soins', records: 'Dossier', identity: 'Identité' }, sex: 'Sexe', age: 'Âge', years_zero: '< 1 an', years_one: '{{count}} an', years_other: '{{count}} ans', born: 'Naissance', birthYear: 'Né(e) en', birthDate: 'Date de naissance', orBirthDate: 'Ou date exacte', breed: 'Race', colour: 'Robe', microchip: 'Numéro de puce', registryId: 'Numéro SIRE', registryHint: '8 chiffres et une lettre, ou le numéro d’un registre étranger.', ueln: 'UELN', uelnHint: 'Le numéro international à 15 caractères, sur le livret.', height: 'Taille', allergies: 'Allergies', allergicTo: 'Allergies : {{allergies}}', more: 'UELN, taille, allergies, notes', addVetNumber: 'Ajouter le n° du vétérinaire' }, suggested: { breed: 'Selle Français, Trotteur Français, Pur-sang, ONC, Connemara, Pur-sang arabe, Anglo-arabe, Shetland, AQPS, Appaloosa, Ardennais, Barbe, Boulonnais, Breton, BWP, Camargue, Cob normand, Comtois, Dartmoor, Fjord, Franches-Montagnes, Frison, Haflinger, Hanovrien, Henson, Holsteiner, Irish Cob, Islandais, KWPN, Lusitanien, Mérens, New Forest, Oldenbourg, Origine constatée, Paint Horse, Percheron, Poney Français de Selle, Pottok, Pure race espagnole, Quarter Horse, Welsh, Zangersheide', colour: 'Bai, Alezan, Gris, Noir, Bai brun, Pie, Isabelle, Palomino, Alezan brûlé, Aubère, Blanc, Crème, Noir pangaré, Rouan, Souris, Tacheté' }, deletion: { title: 'Supprimer {{name}} ?', horses: 'Ses soins, traitements et documents seront supprimés pour de bon. Pour garder son historique, archivez ce cheval depuis l’onglet Identité.', practitioners: 'Ses visites restent dans le carnet, à son nom.' }, archive: { title: 'Archives', action: 'Archiver ce cheval', question: 'Archiver {{name}} ?', effect: 'Les rappels s’arrêtent et l’historique reste. Vous pourrez revenir sur ce choix à tout moment.', reasons: { sold: 'Vente', dead: 'Décès', other: 'Autre raison' }, notice: 'Cheval archivé, sans rappels.', restore: 'Réactiver', emptyTitle: 'Aucun cheval archivé', emptyBody: 'Quand un cheval vous quitte, archivez-le depuis l’onglet Identité pour garder son historique ici.' }, routines: { title: 'Soins réguliers', edit: 'Régler les soins réguliers', setUp: 'Indiquer les dates', offerTitle: 'Ne manquez plus une échéance', offerBody: 'Indiquez les dernières dates du maréchal, du vermifuge et des vaccins. Licol calcule les prochaines et vous prévient.', question: 'C’était quand, la dernière fois ?', help: 'Indiquez une date pour chaque soin à suivre, et passez les autres.', lastDone: 'Dernière fois', lastDoneOn: 'Fait le {{day}}', noDateHint: 'Sans date, ce soin est à faire dès maintenant.', every: 'Rythme', unit: 'Unité', weeks: 'semaines', months: 'mois' }, event: { title: 'Soin', edit: 'Modifier le soin', as: { planned: 'À venir', done: 'Déjà fait' }, type: 'Type de soin', horses: 'Chevaux', day: 'Date', time: 'Heure', practitioner: 'Praticien', diseases: 'Contre', diseasesHint: 'Cochez les maladies pour que les rappels de vaccin soient calculés.', product: 'Produit', batch: 'N° de lot', reminders: 'Rappels', cost: 'Coût', costFor: 'Coût pour {{name}}', totalCost: 'Coût total', costSharing: 'Le coût est', costEach: 'Par cheval', costShared: 'À partager', sharedHint: 'Réparti à parts égales entre les chevaux vus.', markDone: 'Marquer comme fait', markDoneQuestion: 'C’est fait ?', seen: 'Qui a été vu ?', seenHint: 'Pour un cheval non vu, le soin reste à faire.', doneOn: 'Fait le', sameVisit: 'Lors de la même visite', nextTitle: 'Et la prochaine fois ?', nextBody: 'L’échéance tombe le {{day}}.', bookNext: 'Prévoir la prochaine visite', turn: { planned: 'Annuler le rendez-vous', done: 'Finalement pas fait', cancelled: 'Rétablir le rendez-vous' } }, agenda: { title: 'Agenda', list: 'Liste', month: 'Mois', allHorses: 'Tous les chevaux', allCare: 'Tous les soins', late: 'À rattraper', previousMonth: 'Mois précédent', nextMonth: 'Mois suivant', weekdayInitials: 'LMMJVSD', items_one: '{{count}} soin', items_other: '{{count}} soins', emptyDay: 'Rien ce jour-là.', emptyTitle: 'Rien à venir', emptyBody: 'Les rendez-vous et les échéances s’affichent ici. Ajoutez un soin, ou changez les filtres.' }, book: { title: 'Praticiens', contacts_zero: 'Véto, maréchal…', contacts_one: '{{count}} contact', contacts_other: '{{count}} contacts', add: 'Ajouter un praticien', new: 'Nouveau praticien', edit: 'Modifier le praticien', delete: 'Supprimer le praticien', trade: 'Métier', phone: 'Téléphone', email: 'E-mail', call: 'Appeler', callName: 'Appeler {{name}}', text: 'SMS', bookVisit: 'Prévoir une visite', usual: 'Praticiens habituels', usualFor: 'Suit habituellement', notChosen: 'À choisir', someoneNew: 'Nouveau praticien', nobody: 'Personne', emptyTitle: 'Votre vétérinaire à portée de main', emptyBody: 'Ajoutez vétérinaire, maréchal et autres, ici ou depuis la carte. Ils seront ensuite proposés d’office.' }
};
