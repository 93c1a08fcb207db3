import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'it'>['locationDisclosure'] = {
  title: 'Tepore ha bisogno della tua posizione',
  message:
    'Tepore usa i dati sulla posizione per abbassare il riscaldamento quando esci e rialzarlo quando torni, anche quando l’app è chiusa o non in uso.',
};
