import type { Catalog } from '../types';

export const about: Catalog<'he'>['about'] = {
  title: 'אודות',
  appVersion: 'גרסת האפליקציה',
  privacyPolicy: 'מדיניות פרטיות',
  openFailed: 'לא ניתן לפתוח את {{url}}.',
};
