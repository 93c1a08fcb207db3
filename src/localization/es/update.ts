import type { Catalog } from '../types';

export const update: Catalog<'es'>['update'] = {
  title: 'Actualiza Tepore',
  message:
    'Esta versión es demasiado antigua para controlar la calefacción. Mientras tanto, tus termostatos siguen con sus ajustes.',
  openStore: 'Obtener la actualización',
  serverOlder:
    'Tu servidor de Tepore tiene una versión anterior y puede que no lo admita. Pide a quien lo administra que lo actualice.',
  unknownMode: 'Esta habitación está en un modo que esta versión no puede mostrar.',
  unknownAlert: {
    title: '{{name}} necesita atención',
    message: 'Actualiza Tepore para ver este aviso.',
  },
};
