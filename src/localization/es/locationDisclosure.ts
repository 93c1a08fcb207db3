import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'es'>['locationDisclosure'] = {
  title: 'Tepore necesita tu ubicación',
  message:
    'Tepore usa datos de ubicación para bajar la calefacción cuando sales y subirla cuando vuelves, incluso cuando la app está cerrada o no se usa.',
};
