import type { Catalog } from '../types';

export const rooms: Catalog<'he'>['rooms'] = {
  newTitle: 'חדר חדש',
  add: 'הוספת החדר',
  addFirst: 'הוספת החדר הראשון',
  added: 'החדר {{name}} נוסף.',
  edit: 'שינוי המכשירים',
  editHint: 'התוכנית וההיסטוריה נשמרות. שסתום שמוסר יכוון ל-{{temperature}} ולא יישלט עוד.',
  saved: 'המכשירים של {{name}} נשמרו.',
  missing: 'החדר הזה כבר לא קיים',
  radiators: 'רדיאטורים',
  noValves: 'לא נמצא שסתום פנוי. אחרי צימוד ב-Zigbee2MQTT הוא יופיע כאן.',
  valveRequired: 'יש לבחור שסתום אחד לפחות.',
  tooManyDevices: 'אפשר לבחור עד {{limit}}.',
  sensors: 'חיישנים, לא חובה',
  temperature: 'טמפרטורה',
  temperatureHint: 'עם חיישן, החדר כולו מגיע ליעד, ולא רק האוויר שליד הרדיאטור.',
  window: 'חלון',
  windowHint: 'החימום מושהה כל עוד אחד מהם פתוח.',
  none: 'ללא',
  noneFound: 'לא נמצא',
  remove: {
    action: 'הסרת החדר',
    title: 'להסיר את {{name}}?',
    message:
      'התוכנית השבועית, החופשה, ההיסטוריה והפעילות יימחקו לכל בני הבית. השסתומים יכוונו ל-{{temperature}}, לא יפעלו לפי תוכנית ולא יפעילו את דוד ההסקה. אפשר להוסיף אותם לחדר אחר.',
    confirm: 'הסרה ומחיקה',
    done: 'החדר {{name}} הוסר.',
  },
};
