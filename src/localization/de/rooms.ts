import type { Catalog } from '../types';

export const rooms: Catalog<'de'>['rooms'] = {
  newTitle: 'Neuer Raum',
  add: 'Raum hinzufügen',
  addFirst: 'Ersten Raum anlegen',
  added: '{{name}} wurde hinzugefügt.',
  edit: 'Geräte ändern',
  editHint:
    'Programm und Verlauf bleiben. Ein Ventil, das du herausnimmst, wird auf {{temperature}} gestellt und nicht mehr gesteuert.',
  saved: 'Die Geräte von {{name}} wurden gespeichert.',
  missing: 'Diesen Raum gibt es nicht mehr',
  radiators: 'Heizkörper',
  noValves: 'Kein freies Ventil gefunden. Kopple eines in Zigbee2MQTT, dann erscheint es hier.',
  valveRequired: 'Wähle mindestens ein Ventil.',
  tooManyDevices: 'Wähle höchstens {{limit}}.',
  sensors: 'Sensoren, optional',
  temperature: 'Temperatur',
  temperatureHint:
    'Mit einem Sensor erreicht der Raum den Sollwert, nicht nur die Luft am Heizkörper.',
  window: 'Fenster',
  windowHint: 'Die Heizung pausiert, solange eines davon offen ist.',
  none: 'Keiner',
  noneFound: 'Keiner gefunden',
  remove: {
    action: 'Raum entfernen',
    title: '{{name}} entfernen?',
    message:
      'Wochenprogramm, Urlaub, Verlauf und Aktivität werden für alle in diesem Zuhause gelöscht. Die Ventile werden auf {{temperature}} gestellt, folgen keinem Programm mehr und starten den Heizkessel nicht mehr. Du kannst sie einem anderen Raum hinzufügen.',
    confirm: 'Entfernen und löschen',
    done: '{{name}} wurde entfernt.',
  },
};
