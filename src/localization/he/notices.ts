import type { Catalog } from '../types';

export const notices: Catalog<'he'>['notices'] = {
  dismiss: 'הבנתי',
  titles: {
    membershipRemoved: 'הוסרת מהבית {{home}}',
    homeDeleted: 'הבית {{home}} נמחק',
    ownershipReceived: 'הבית {{home}} בבעלותך כעת',
    ecoEnded: 'מצב החיסכון הסתיים בבית {{home}}',
  },
  messages: {
    membershipRemoved: 'התרמוסטטים שלו כבר לא משותפים איתך.',
    homeDeleted: 'הבעלים מחקו אותו. תרמוסטטי הקיר פועלים לפי תוכנית ברירת המחדל ברגע שהם מחוברים.',
    ownershipReceived: 'אפשר להזמין אנשים, לצמד תרמוסטטים ולקבוע את מיקומו.',
    participationEnded: 'אחד הטלפונים הפסיק להשתתף ({{member}}). התוכנית פועלת עד שכולם ייצאו שוב.',
    locationOff: 'המיקום כובה באחד הטלפונים ({{member}}). התוכנית פועלת עד שכולם ייצאו שוב.',
    presenceExpired:
      'אחד הטלפונים לא דיווח במשך 48 שעות ({{member}}). התוכנית פועלת עד שכולם ייצאו שוב.',
  },
};
