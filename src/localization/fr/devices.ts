import type { Catalog } from '../types';

export const devices: Catalog<'fr'>['devices'] = {
  title: 'Appareils',
  rooms: 'Pièces',
  unassigned: 'Pas encore dans une pièce',
  addToRoom: 'Ajouter {{name}} à une pièce',
  addToNamedRoom: 'Ajouter à {{name}}',
  ownerOnly: 'Seul le propriétaire peut modifier les pièces, la chaudière et le pont.',
  valveCount: {
    one: '{{count}} vanne',
    other: '{{count}} vannes',
  },
  sensor: 'capteur',
  window: 'fenêtre',
  state: {
    battery: 'pile {{percent}}',
    batteryLow: 'pile faible',
    unreachable: 'ne répond pas',
    open: 'ouverte',
    closed: 'fermée',
    on: 'allumé',
    off: 'éteint',
  },
  boiler: {
    on: 'Chaudière allumée',
    off: 'Chaudière éteinte',
    unknown: 'État de la chaudière inconnu',
    none: 'Aucun relais de chaudière',
    noneHint: 'Avec un relais, Tepore démarre la chaudière quand une pièce en a besoin.',
    relay: 'Commandée par « {{name}} »',
    forRooms: 'Pour {{rooms}}, depuis {{time}}',
    startsSoon: 'Va démarrer pour {{rooms}}',
  },
  relay: {
    title: 'Relais de la chaudière',
    hint: 'Choisissez le relais câblé à la chaudière.',
    noneFound: 'Aucun relais trouvé. Associez-en un dans Zigbee2MQTT : il apparaîtra ici.',
    confirmTitle: '« {{name}} » commande-t-il la chaudière ?',
    confirmMessage:
      'Tepore l’allumera dès qu’une pièce a besoin de chaleur, même la nuit ou en votre absence, et le maintiendra éteint sinon. Vérifiez qu’il n’alimente rien d’autre.',
    confirm: 'Oui, c’est bien le sien',
    replaceNote: 'Le relais actuel est d’abord éteint.',
    remove: 'Retirer le relais',
    removeTitle: 'Ne plus commander la chaudière ?',
    removeMessage:
      'Le relais de la chaudière est éteint. Si rien d’autre ne la démarre, les radiateurs restent froids, sans protection hors-gel.',
  },
  bridge: {
    title: 'Pont',
    connected: {
      one: 'Connecté · {{count}} appareil',
      other: 'Connecté · {{count}} appareils',
    },
    lastSeen: 'Hors ligne · vu {{time}}',
    unconfirmed: 'Dernière modification pas encore confirmée',
    reconnect: 'Reconnecter',
    reconnectHint: 'Pour un nouvel ordinateur ou une configuration perdue',
  },
  childLock: {
    title: 'Sécurité enfant',
    label: 'Sécurité enfant de {{name}}',
    hint: 'Verrouille la molette de la vanne',
    pending: 'En attente de la vanne…',
  },
  notices: {
    silentTitle: 'Sans réponse dans {{name}}',
    silent: 'Vérifiez les piles et le signal de {{devices}}.',
  },
};
