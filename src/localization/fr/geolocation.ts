import type { Catalog } from '../types';

export const geolocation: Catalog<'fr'>['geolocation'] = {
  title: 'Localisation',
  explainer: {
    title: 'Économisez quand tout le monde est sorti',
    ecoTitle: 'Baisse au bout de 10 minutes',
    ecoDetail: 'et remonte dès que quelqu’un rentre',
    privacyTitle: 'Votre position reste sur ce téléphone',
    privacyDetail: 'Seule votre présence ou absence est transmise',
    permissionTitle: 'Choisissez « Toujours »',
    permissionTitleAndroid: 'Choisissez « Toujours autoriser »',
    permissionDetail: 'pour que cela fonctionne app fermée',
  },
  noHome: {
    title: 'Aucun domicile',
    message:
      'Ajoutez un thermostat, et Tepore pourra baisser le chauffage quand tout le monde est sorti.',
  },
  status: {
    notSetUp: 'À configurer',
    notSetUpOwner: 'Pour commencer, placez le domicile sur la carte.',
    notSetUpMember: 'Le propriétaire n’a pas encore placé le domicile sur la carte.',
    turnedOff: 'Désactivée',
    turnedOffDetail: 'Le chauffage suit son programme, où que vous soyez.',
    inactive: 'Inactive',
    inactiveDetail: 'Aucun téléphone ne participe encore.',
    waiting: 'En attente d’un téléphone',
    waitingDetail: 'Le mode Éco attend que chaque téléphone ait transmis son état.',
    homeDetail: 'Éco démarre 10 min après le dernier départ.',
    countdownDetail: 'Éco démarre dans {{duration}}, à {{time}}.',
    startingDetail: 'Éco démarre.',
    ecoDetail: 'Éco depuis {{time}} pour les pièces en Auto.',
    resumedDetail: 'Le programme continue jusqu’à ce que tout le monde ressorte.',
  },
  presence: {
    home: 'Sur place',
    away: 'Dehors',
    unknown: 'Inconnu',
    notCounted: 'Non compté',
    reported: 'depuis {{time}} · actualisé {{relativeTime}}',
    notReported: 'Aucun état reçu',
  },
  participation: {
    label: 'Mon appareil participe',
    otherPhone: 'Votre autre téléphone participe. Activez pour utiliser celui-ci à la place.',
    moveTitle: 'Utiliser plutôt ce téléphone ?',
    moveMessage:
      'Votre autre téléphone participe pour {{home}} et ne sera plus compté. Choisissez celui que vous avez toujours sur vous.',
    moveConfirm: 'Utiliser ce téléphone',
    moveCancel: 'Garder l’autre téléphone',
  },
  homeSwitch: {
    label: 'Géolocalisation du domicile',
    detail: 'S’applique à tous les membres',
    needsLocation: 'Placez d’abord le domicile sur la carte.',
  },
  area: {
    mapLabel: 'Carte avec le repère et le rayon du domicile',
    radius: 'Rayon',
    useMyPosition: 'Ma position',
    coordinates: 'Coordonnées',
    ownerOnly: 'Seul le propriétaire peut déplacer le repère ou modifier le rayon.',
    saveHint: 'Touchez la carte ou maintenez le repère. Tous les membres le voient.',
    save: 'Enregistrer le lieu',
    saved: 'Lieu enregistré.',
    positionDenied: 'Tepore n’a pas accès à votre position.',
    positionFailed:
      'Position introuvable. Vérifiez que la localisation est activée, ou saisissez les coordonnées.',
  },
  coordinates: {
    title: 'Position du domicile',
    subtitle: 'En degrés décimaux, comme dans une app de cartes. Le sud et l’ouest sont négatifs.',
    latitude: 'Latitude',
    longitude: 'Longitude',
    radius: 'Rayon en mètres',
    latitudeInvalid: 'Saisissez une latitude de −90 à 90, par exemple 45,4642.',
    longitudeInvalid: 'Saisissez une longitude de −180 à 180, par exemple 9,19.',
    radiusInvalid: 'Saisissez un rayon en mètres entiers, de 200 à 5000.',
  },
  permission: {
    title: 'Ce téléphone ne peut pas participer',
    undetermined:
      'Tepore a besoin de votre position pour savoir quand vous sortez. Activez la participation pour revoir la demande.',
    denied:
      'L’accès à la position est refusé : Tepore ne sait pas quand vous sortez. Choisissez « Toujours » dans les réglages, puis activez la participation.',
    whileInUse:
      'La position n’est autorisée que si l’app est active : Tepore manquerait votre retour. Choisissez « Toujours » dans les réglages, puis activez la participation.',
    approximate:
      'Une position approximative ne dit pas si vous êtes chez vous. Autorisez la position exacte dans les réglages, puis activez la participation.',
    locationOff:
      'La localisation est désactivée sur ce téléphone. Rétablissez-la dans les réglages, puis activez la participation.',
    openSettings: 'Ouvrir les réglages',
  },
  revokedBanner: {
    message: 'Ce téléphone n’a plus accès à sa position et ne compte plus pour la géolocalisation.',
    action: 'Vérifier',
  },
  awayBanner: {
    title: 'Tout le monde est sorti',
    resume: 'Retour au programme',
    resumed: 'Le programme a repris.',
    participantsTitle: 'Les téléphones participants sont absents',
  },
  interruption: {
    locationOffTitle: 'Localisation désactivée',
    locationOff:
      'Ce téléphone participe toujours, mais le mode Éco ne peut pas démarrer tant que la localisation est désactivée.',
    unsentTitle: 'Ce téléphone ne peut pas se localiser',
    unsent: 'Tepore essaie encore de le signaler. D’ici là, son dernier état compte.',
  },
};
