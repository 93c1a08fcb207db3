import type { Catalog } from '../types';

export const addThermostat: Catalog<'es'>['addThermostat'] = {
  title: 'Añadir termostato',
  scan: 'Escanear la etiqueta',
  scanAlternative: 'O escribe su código abajo.',
  scanInstruction: 'Apunta la cámara al código QR de la etiqueta del termostato.',
  scanUnrecognized: 'Ese código QR no es de un termostato.',
  typeInstead: 'Escribir el código',
  codeLabel: 'Código de vinculación',
  nameLabel: 'Nombre',
  namePlaceholder: 'Por ejemplo, Salón',
  homeLabel: 'Casa',
  newHome: 'Nueva casa',
  homeNameLabel: 'Nombre de la casa',
  defaultHomeName: 'Mi casa',
  timeZoneHint: 'Los programas siguen esta hora.',
  submit: 'Vincular termostato',
  paired: 'Se ha vinculado «{{name}}».',
  alreadyPaired: 'Este termostato ya es tuyo, como «{{name}}».',
  loadingHomes: 'Tus casas aún se están cargando.',
};
