import type { Catalog } from '../types';

export const notices: Catalog<'es'>['notices'] = {
  dismiss: 'Entendido',
  titles: {
    membershipRemoved: 'Te han quitado de {{home}}',
    homeDeleted: 'Se ha eliminado {{home}}',
    ownershipReceived: '{{home}} ahora es tuya',
    ecoEnded: 'Eco ha terminado en {{home}}',
  },
  messages: {
    membershipRemoved: 'El propietario ya no comparte sus termostatos contigo.',
    homeDeleted:
      'El propietario la eliminó. Sus termostatos de pared siguen el programa predeterminado en cuanto tienen conexión.',
    ownershipReceived: 'Puedes invitar a personas, vincular termostatos y fijar su ubicación.',
    participationEnded:
      'Un teléfono ha dejado de participar ({{member}}). El programa sigue hasta que todos vuelvan a salir.',
    locationOff:
      'Se desactivó la ubicación en un teléfono ({{member}}). El programa sigue hasta que todos vuelvan a salir.',
    presenceExpired:
      'Un teléfono no informó en 48 horas ({{member}}). El programa sigue hasta que todos vuelvan a salir.',
  },
};
