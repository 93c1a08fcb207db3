import type { Catalog } from '../types';

export const addThermostat: Catalog<'he'>['addThermostat'] = {
  title: 'הוספת תרמוסטט',
  scan: 'סריקת התווית',
  scanAlternative: 'אפשר גם להקליד את הקוד למטה.',
  scanInstruction: 'יש לכוון את המצלמה אל קוד ה־QR שעל תווית התרמוסטט.',
  scanUnrecognized: 'קוד ה־QR הזה אינו מתווית של תרמוסטט.',
  typeInstead: 'הקלדת הקוד',
  codeLabel: 'קוד צימוד',
  nameLabel: 'שם',
  namePlaceholder: 'למשל, סלון',
  homeLabel: 'בית',
  newHome: 'בית חדש',
  homeNameLabel: 'שם הבית',
  defaultHomeName: 'הבית שלי',
  timeZoneHint: 'התוכניות פועלות לפי השעון הזה.',
  submit: 'צימוד התרמוסטט',
  paired: 'הצימוד של {{name}} הושלם.',
  alreadyPaired: 'התרמוסטט הזה כבר שלך, בשם {{name}}.',
  loadingHomes: 'הבתים שלך עדיין נטענים.',
};
