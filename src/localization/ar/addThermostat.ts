import type { Catalog } from '../types';

export const addThermostat: Catalog<'ar'>['addThermostat'] = {
  title: 'إضافة منظم حرارة',
  scan: 'مسح الملصق',
  scanAlternative: 'أو اكتب رمزه أدناه.',
  scanInstruction: 'وجّه الكاميرا إلى رمز QR على ملصق منظم الحرارة.',
  scanUnrecognized: 'رمز QR هذا ليس من ملصق منظم حرارة.',
  typeInstead: 'كتابة الرمز يدويًا',
  codeLabel: 'رمز الاقتران',
  nameLabel: 'الاسم',
  namePlaceholder: 'مثلًا: غرفة المعيشة',
  homeLabel: 'المنزل',
  newHome: 'منزل جديد',
  homeNameLabel: 'اسم المنزل',
  defaultHomeName: 'منزلي',
  timeZoneHint: 'تتبع البرامج هذا التوقيت.',
  submit: 'إقران منظم الحرارة',
  paired: 'تم إقران {{name}}.',
  alreadyPaired: 'منظم الحرارة هذا مقترن لديك بالفعل باسم {{name}}.',
  loadingHomes: 'ما زال تحميل منازلك جاريًا.',
};
