import type { Catalog } from '../types';

export const update: Catalog<'fr'>['update'] = {
  title: 'Mettez à jour Tepore',
  message:
    'Cette version est trop ancienne pour piloter le chauffage. En attendant, vos thermostats continuent de suivre leurs réglages.',
  openStore: 'Obtenir la mise à jour',
  serverOlder:
    'Votre serveur Tepore utilise une version plus ancienne et ne le permet peut-être pas. Demandez à son administrateur de le mettre à jour.',
  unknownMode: 'Cette pièce est dans un mode que cette version ne peut pas afficher.',
  unknownAlert: {
    title: '{{name}} demande votre attention',
    message: 'Mettez à jour Tepore pour voir cette alerte.',
  },
};
