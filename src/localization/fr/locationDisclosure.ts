import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'fr'>['locationDisclosure'] = {
  title: 'Tepore a besoin de votre position',
  message:
    'Tepore utilise les données de localisation pour baisser le chauffage à votre départ et le relancer à votre retour, même lorsque l’app est fermée ou inutilisée.',
};
