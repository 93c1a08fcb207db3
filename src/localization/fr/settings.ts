import type { Catalog } from '../types';

export const settings: Catalog<'fr'>['settings'] = {
  title: 'Réglages',
  name: {
    label: 'Nom',
    save: 'Enregistrer le nom',
    saved: 'Nom enregistré',
  },
  offset: {
    title: 'Correction de température',
    preview: 'Capteur {{raw}} · affichée {{corrected}}',
    noReading: 'Aucune mesure du capteur pour l’instant',
  },
  eco: {
    title: 'Température Éco',
    caption: 'quand personne n’est là',
    adjusted: 'Ce thermostat ne peut pas être réglé sur {{chosen}} : il applique donc {{applied}}.',
  },
  device: {
    title: 'Appareil',
    serial: 'Numéro de série',
    firmware: 'Micrologiciel',
    unknownFirmware: 'Non indiqué',
  },
  unpair: {
    action: 'Dissocier le thermostat',
    title: 'Dissocier « {{name}} » ?',
    message:
      'Son programme, ses vacances, son historique et son activité sont supprimés pour tous les membres. Le thermostat suivra le programme par défaut et pourra être réassocié avec son code.',
    confirm: 'Dissocier et supprimer',
    done: 'Thermostat « {{name}} » dissocié.',
    offlineMessage:
      'Son programme, ses vacances, son historique et son activité sont supprimés pour tous les membres. Il est hors ligne et garde donc ses réglages pour l’instant. Une fois reconnecté, il suivra le programme par défaut et pourra être réassocié avec son code.',
  },
};
