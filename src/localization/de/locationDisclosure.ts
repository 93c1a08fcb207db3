import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'de'>['locationDisclosure'] = {
  title: 'Tepore braucht deinen Standort',
  message:
    'Tepore nutzt Standortdaten, um die Heizung zu senken, wenn du gehst, und wieder zu heizen, wenn du zurückkommst, auch wenn die App geschlossen ist oder nicht verwendet wird.',
};
