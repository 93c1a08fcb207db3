import type { Catalog } from '../types';

export const room: Catalog<'fr'>['room'] = {
  health: {
    noReading: {
      title: '{{name}} ne mesure plus la température',
      message:
        'Vérifiez le capteur et ses piles. D’ici là, la pièce peut être trop froide ou trop chaude.',
    },
    roomSensorSilent: {
      title: 'Le capteur d’ambiance de {{name}} ne répond pas',
      message:
        'Les vannes utilisent leurs propres mesures pour l’instant. Vérifiez les piles et le signal du capteur.',
    },
    lowBattery: {
      title: '{{name}} a besoin de piles neuves',
      level:
        'Elles sont à {{level}}. Remplacez-les bientôt pour que le chauffage continue de fonctionner.',
      advice: 'Remplacez-les bientôt pour que le chauffage continue de fonctionner.',
      device: '{{title}} : {{device}}',
    },
    labels: {
      noReading: 'Aucune mesure',
      roomSensorSilent: 'Capteur muet',
      lowBattery: 'Piles faibles',
      battery: 'Piles',
      batteryLevel: 'Piles {{level}}',
      batteryGood: 'Bonnes',
    },
  },
  settings: {
    preheat: {
      title: 'Préchauffage',
      label: 'Au chaud à l’heure',
      help: 'Chauffe en avance et apprend le temps qu’il faut à cette pièce.',
    },
    windowPause: {
      title: 'Fenêtre ouverte',
      label: 'Suspendre le chauffage',
      help: 'Quand un contact, une vanne ou une chute rapide de température signale une fenêtre ouverte.',
    },
    allOn: 'Activer dans toutes les pièces',
    allOff: 'Désactiver dans toutes les pièces',
    needsUpdate: 'Mettez à jour ce thermostat pour utiliser cette fonction.',
  },
  offer: {
    title: '{{name}} au chaud à l’heure ?',
    message:
      'Le préchauffage démarre en avance pour que la pièce soit chaude au début d’une plage. Vous pouvez le modifier dans les réglages.',
    accept: 'Activer',
  },
  preheating: 'Préchauffage',
  preheatingFor: 'Préchauffage pour {{time}}',
  warmBy: '{{temperature}} pour {{time}}',
  startedEarly: 'Démarré {{duration}} en avance',
  expected: '{{temperature}} vers {{time}}',
  lateForDue: 'Pas prêt à temps : prévu vers {{time}}',
  lateForChange: 'N’atteindra pas {{temperature}} avant le prochain changement',
  windowOpen: 'Fenêtre ouverte',
  pausedUntil: 'En pause jusqu’à {{time}}',
  pausedUntilClosed: 'En pause jusqu’à la fermeture',
  heatNow: 'Chauffer',
  heatNowIn: 'Chauffer maintenant dans {{name}}',
};
