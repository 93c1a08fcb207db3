import type { Catalog } from '../types';

export const program: Catalog<'fr'>['program'] = {
  title: 'Programme',
  scenarios: {
    label: 'Plages par jour',
    option: {
      one: '{{count}} plage',
      other: '{{count}} plages',
    },
    reduceTitle: 'Passer à 4 plages ?',
    reduceMessage:
      'Chaque jour garde ses quatre premières plages, et la quatrième dure alors jusqu’à minuit. Rien ne change sur le thermostat avant l’enregistrement.',
    reduce: 'Garder les 4 premières',
    before: 'Avant',
    after: 'Après',
    changedFrom: 'Reste à {{temperature}} de {{time}} à minuit',
    unchanged: 'Le chauffage reste le même tous les jours.',
  },
  day: 'Jour',
  editDay: 'Modifier le {{day}}',
  timeline: 'Plages horaires du {{day}}',
  dragHint: 'Déplacez un point pour changer l’heure',
  band: {
    title: '{{day}}, plage {{number}}',
    label: 'Plage {{number}} : {{temperature}} de {{start}} à {{end}}',
    temperature: 'Température',
    start: 'Début',
    end: 'Fin',
    alwaysMidnight: 'Toujours à minuit',
    limits:
      'Elle peut aller de {{earliest}} à {{latest}}. Au-delà, déplacez d’abord les plages voisines.',
  },
  copy: {
    open: 'Copier le {{day}}',
    title: 'Copier le {{day}} vers',
    presets: 'Groupes de jours',
    weekdays: 'Semaine',
    weekend: 'Week-end',
    allDays: 'Tous',
    confirm: {
      one: 'Remplacer {{count}} jour',
      other: 'Remplacer {{count}} jours',
    },
    chooseDay: 'Choisir un jour',
  },
  load: {
    open: 'Importer d’un autre thermostat',
    message: 'Sa semaine remplace celle affichée ici. Rien ne change avant l’enregistrement.',
    loaded: 'Programme « {{name}} » importé. Enregistrez pour l’utiliser.',
  },
  save: 'Enregistrer',
  status: {
    saved: 'C’est le programme du thermostat',
    confirmed: 'Enregistré et confirmé par le thermostat',
    unsaved: 'Modifications non enregistrées',
    saving: 'En attente de confirmation…',
    failed: 'Non confirmé. Vos modifications sont conservées.',
    unconfirmed: 'Le thermostat suit peut-être un autre programme',
  },
  conflict: {
    message:
      'Quelqu’un a modifié ce programme entre-temps. Enregistrer remplacera ses modifications.',
    discard: 'Annuler les miennes',
  },
  startingWeek: {
    title: 'Semaine de départ',
    kinds: {
      living: 'Salon',
      kitchen: 'Cuisine',
      bedroom: 'Chambre',
      bathroom: 'Salle de bain',
      kids: 'Enfants',
      office: 'Bureau',
      guest: 'Invités',
    },
    copy: 'Copier…',
    copyFrom: 'Copier la semaine de',
    range: 'De {{min}} à {{max}}. Modifiable plus tard.',
    offerTitle: 'Une semaine pour {{name}}',
    offerMessage: 'Choisissez le type de pièce. Chaque semaine baisse le chauffage la nuit.',
    use: 'Utiliser cette semaine',
    choose: 'Choisir une semaine',
    saved: '{{name}} suit sa nouvelle semaine',
  },
  copyToRooms: {
    open: 'Copier vers d’autres pièces',
    message: 'Toute la semaine de {{name}} remplace celle de chaque pièce choisie.',
    savesDraft: 'Vos modifications sont aussi enregistrées dans {{name}}.',
    replaced: 'Sa semaine est remplacée',
    kept: 'Garde sa semaine',
    identical: 'A déjà cette semaine',
    confirm: {
      one: 'Copier vers {{count}} pièce',
      other: 'Copier vers {{count}} pièces',
    },
    copied: 'Semaine copiée vers {{names}}',
  },
};
