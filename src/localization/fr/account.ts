import type { Catalog } from '../types';

export const account: Catalog<'fr'>['account'] = {
  title: 'Compte',
  name: {
    add: 'Ajouter votre nom',
    title: 'Votre nom',
    explanation: 'Il est visible des personnes qui partagent un domicile avec vous.',
    label: 'Nom',
  },
  notifications: {
    title: 'Notifications',
    unavailable: 'Non reçues sur ce téléphone',
    checkSettings: 'Autorisez les notifications dans les réglages du téléphone',
    kinds: {
      offline: 'Thermostat hors ligne',
      backOnline: 'Thermostat de nouveau en ligne',
      frostRisk: 'Risque de gel',
      notWarming: 'Pièce qui ne se réchauffe pas',
      sensorFault: 'Capteur en panne',
      lowBattery: 'Piles faibles',
      windowOpen: 'Fenêtre restée ouverte',
      memberChanges: 'Vacances ou hors gel modifiés par un membre',
      geoAway: 'Départs et retours',
      invite: 'Nouvelles invitations',
    },
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    confirm: 'Déconnecter ce téléphone',
    message:
      'Votre chauffage continue de fonctionner. Ce téléphone ne recevra plus de notifications et ne comptera plus pour la géolocalisation.',
  },
  deletion: {
    action: 'Supprimer le compte',
    warningTitle: 'Cette action est irréversible',
    warning:
      'Votre nom, votre adresse e-mail et vos réglages sont effacés, et tous vos téléphones déconnectés.',
    sharedHomes: 'Domiciles partagés',
    sharedHomeQuestion: 'Que faire de « {{home}} » ?',
    transferTo: 'Transférer à {{member}}',
    transferEffect: 'Les programmes et l’historique sont conservés.',
    deleteHome: 'Le supprimer pour tous',
    deleteEffect:
      'Ses pièces sont supprimées. Les thermostats muraux suivront le programme par défaut dès qu’ils seront connectés.',
    deletedHomes: 'Supprimés avec votre compte',
    joinedHomes: 'Domiciles que vous quitterez',
    leaveEffect: 'Les autres membres le conservent.',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage: 'Le compte {{email}} sera définitivement effacé.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
  },
};
