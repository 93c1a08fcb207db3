import type { Catalog } from '../types';

export const bridge: Catalog<'fr'>['bridge'] = {
  title: 'Pont Zigbee',
  introTitle: 'Utilisez vos vannes',
  introMessage: 'Le pont tourne à côté de Zigbee2MQTT.',
  loadFailed: 'Impossible de charger le pont',
  add: {
    title: 'Ajouter',
    room: 'Pièce',
    roomHint: 'Avec les vannes trouvées par votre pont',
    thermostatHint: 'Avec le code de son étiquette',
    bridgeHint: 'Pour les vannes, les capteurs et le relais de la chaudière',
    fromEmptyState: 'J’ai des vannes Zigbee',
  },
  none: {
    title: 'Aucun pont Zigbee',
    message: 'Un pont relie les vannes, les capteurs et la chaudière à ce domicile.',
    action: 'Connecter un pont',
  },
  connect: {
    commandTitle: 'À lancer sur cet ordinateur',
    share: 'Partager la commande',
    shareFailed: 'Le partage n’est pas disponible. Saisissez la commande.',
    waiting: 'En attente du pont…',
    codeLifetime: 'Le code sert une fois, jusqu’à {{time}}.',
    expired: 'Le code a expiré.',
    newCode: 'Nouveau code',
    accepted: 'Code accepté. Démarrage…',
    acceptedHint: 'Si le pont ne démarre pas seul, lancez la commande ci-dessus.',
    connected: 'Pont connecté',
    found: 'Il a trouvé {{valves}}.',
    againTitle: 'Ce domicile a déjà un pont',
    again:
      'Arrêtez-le avant de lancer la commande. Vos pièces, programmes et historique sont conservés.',
    otherHome: 'Choisir un autre domicile',
  },
  install: {
    title: 'Comment installer le pont',
    before:
      'Il faut chez vous un ordinateur toujours allumé, avec au moins Zigbee2MQTT 2.15 et Python 3.11. Dans une copie du code source de Tepore, lancez :',
    after:
      'Lancez ensuite la commande avec votre code. Le fichier docs/first-room.md explique le démarrage automatique.',
  },
  faults: {
    offline: {
      title: 'Le pont est hors ligne',
      message:
        'S’il tourne, il continue de suivre le programme. Vérifiez que son ordinateur est allumé et connecté.',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT ne répond pas',
      message: 'Le pont n’atteint ni les vannes ni la chaudière. Redémarrez Zigbee2MQTT.',
    },
    boilerNotFollowing: {
      title: 'Vérifiez la chaudière',
      message:
        'Son relais ne commute pas comme prévu. Vérifiez son alimentation et son signal Zigbee.',
    },
  },
  remove: {
    action: 'Retirer le pont',
    title: 'Retirer le pont Zigbee ?',
    rooms:
      'Cela supprime {{rooms}} pour tout le domicile, avec les programmes et l’historique. C’est irréversible.',
    noRooms: 'Vous pourrez le reconnecter avec un nouveau code.',
    valves:
      'Les vannes des pièces du pont passent à {{temperature}} et ne suivent plus aucun programme.',
    offline: 'Le pont est hors ligne : il chauffe comme avant jusqu’à sa reconnexion.',
    done: 'Le pont a été retiré.',
  },
};
