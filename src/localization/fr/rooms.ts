import type { Catalog } from '../types';

export const rooms: Catalog<'fr'>['rooms'] = {
  newTitle: 'Nouvelle pièce',
  add: 'Ajouter la pièce',
  addFirst: 'Ajouter une première pièce',
  added: 'Pièce ajoutée : {{name}}.',
  edit: 'Modifier les appareils',
  editHint:
    'Le programme et l’historique sont conservés. Une vanne retirée passe à {{temperature}} et n’est plus pilotée.',
  saved: 'Appareils de {{name}} enregistrés.',
  missing: 'Cette pièce n’existe plus',
  radiators: 'Radiateurs',
  noValves: 'Aucune vanne libre. Associez-en une dans Zigbee2MQTT : elle apparaîtra ici.',
  valveRequired: 'Choisissez au moins une vanne.',
  tooManyDevices: 'Choisissez-en {{limit}} au plus.',
  sensors: 'Capteurs, facultatifs',
  temperature: 'Température',
  temperatureHint:
    'Avec un capteur, c’est la pièce qui atteint la consigne, pas seulement l’air près du radiateur.',
  window: 'Fenêtre',
  windowHint: 'Le chauffage se met en pause tant que l’une d’elles est ouverte.',
  none: 'Aucun',
  noneFound: 'Aucun trouvé',
  remove: {
    action: 'Retirer la pièce',
    title: 'Retirer {{name}} ?',
    message:
      'Son programme, ses vacances, son historique et son activité sont supprimés pour tout le domicile. Ses vannes passent à {{temperature}}, puis ne suivent aucun programme et ne démarrent plus la chaudière. Vous pouvez les ajouter à une autre pièce.',
    confirm: 'Retirer et supprimer',
    done: 'Pièce retirée : {{name}}.',
  },
};
