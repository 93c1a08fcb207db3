import type { Catalog } from '../types';

export const locationDisclosure: Catalog<'he'>['locationDisclosure'] = {
  title: 'אפליקציית Tepore צריכה את המיקום שלך',
  message:
    'אפליקציית Tepore משתמשת בנתוני מיקום כדי להנמיך את החימום ביציאה מהבית ולהגביר אותו בחזרה, גם כשהאפליקציה סגורה או לא בשימוש.',
};
