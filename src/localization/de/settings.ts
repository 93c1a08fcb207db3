import type { Catalog } from '../types';

export const settings: Catalog<'de'>['settings'] = {
  title: 'Einstellungen',
  name: {
    label: 'Name',
    save: 'Namen speichern',
    saved: 'Name gespeichert',
  },
  offset: {
    title: 'Temperaturkorrektur',
    preview: 'Sensor {{raw}} · Anzeige {{corrected}}',
    noReading: 'Noch kein Messwert vom Sensor',
  },
  eco: {
    title: 'Eco-Temperatur',
    caption: 'wenn alle weg sind',
    adjusted: 'Dieses Thermostat lässt sich nicht auf {{chosen}} stellen, daher gilt {{applied}}.',
  },
  device: {
    title: 'Gerät',
    serial: 'Seriennummer',
    firmware: 'Firmware',
    unknownFirmware: 'Nicht gemeldet',
  },
  unpair: {
    action: 'Thermostat entkoppeln',
    title: '{{name}} entkoppeln?',
    message:
      'Wochenprogramm, Urlaub, Verlauf und Aktivität werden für alle in diesem Zuhause gelöscht. Das Thermostat folgt dann dem Standardprogramm und lässt sich mit seinem Code erneut koppeln.',
    confirm: 'Entkoppeln und löschen',
    done: '{{name}} wurde entkoppelt.',
    offlineMessage:
      'Wochenprogramm, Urlaub, Verlauf und Aktivität werden für alle in diesem Zuhause gelöscht. Das Thermostat ist offline und behält vorerst seine Einstellungen. Sobald es wieder verbunden ist, folgt es dem Standardprogramm und lässt sich mit seinem Code erneut koppeln.',
  },
};
